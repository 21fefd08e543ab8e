import { createEventChannel, type EventChannel } from '../shared/context/eventChannel';
import { getJsonString, getJsonValue, isJsonObject } from '../shared/responses/jsonPaths';
import type { VideoContext } from './context';
import type { ResponseEvents } from './responses';

/** Where `get_watch` and `navigation/resolve_url` nest a player response. */
const PLAYER_RESPONSE_PATHS = ['playerResponse', 'endpoint.watchEndpoint.unserializedPrefetchData.playerResponse'];
/** Matches a whole value, because a description can contain such a link. */
const SHORT_URL_PATTERN = /^\S*\/shorts\/([\w-]{11})\S*$/;

/** What the document's player responses said about each video. They can arrive before or after the URL changes. */
export interface VideoCatalog extends Pick<EventChannel, 'addListener'> {
    isShort(videoId: string | null): boolean;
    /** Null for a live stream, an unplayable video, and a video whose response was not intercepted. */
    getLengthSeconds(videoId: string | null): number | null;
}

function getChildValues(value: unknown): unknown[] {
    return isJsonObject(value) ? Object.values(value) : [];
}

/** Reads `microformat.playerMicroformatRenderer.canonicalUrl` by its value, so that the last two keys can be renamed. */
function findShortId(playerResponse: unknown): string | undefined {
    return getChildValues(getJsonValue(playerResponse, 'microformat'))
        .flatMap(getChildValues)
        .map(value => (typeof value === 'string' ? value.match(SHORT_URL_PATTERN)?.[1] : undefined))
        .find(videoId => videoId !== undefined);
}

/** The catalog calls its listeners after each response that identifies a Short. */
export function createVideoCatalog({ failures }: VideoContext, responses: ResponseEvents): VideoCatalog {
    const shortEvents = createEventChannel(failures);
    const shortIds = new Set<string>();
    const lengthsByVideoId = new Map<string, number>();

    function recordPlayerResponse(playerResponse: unknown): void {
        const videoId = getJsonString(playerResponse, 'videoDetails.videoId');
        const lengthSeconds = Number(getJsonString(playerResponse, 'videoDetails.lengthSeconds'));
        // In place of an unplayable film or premiere, the player shows a trailer of another length.
        const isPlayable = (getJsonString(playerResponse, 'playabilityStatus.status') ?? 'OK') === 'OK';
        if (videoId && isPlayable && lengthSeconds > 0) {
            lengthsByVideoId.set(videoId, lengthSeconds);
        }
        const shortId = findShortId(playerResponse);
        if (shortId) {
            shortIds.add(shortId);
            shortEvents.emit();
        }
    }

    responses.addListener('video-catalog', ({ response }) =>
        [response, ...PLAYER_RESPONSE_PATHS.map(path => getJsonValue(response, path))].forEach(recordPlayerResponse),
    );
    return {
        addListener: shortEvents.addListener,
        isShort: videoId => videoId !== null && shortIds.has(videoId),
        getLengthSeconds: videoId => (videoId === null ? null : (lengthsByVideoId.get(videoId) ?? null)),
    };
}
