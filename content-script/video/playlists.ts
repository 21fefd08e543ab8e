import { getJsonString, getJsonValue, isJsonObject } from '../shared/responses/jsonPaths';

/** A channel's Shorts: all, popular and members-only. */
const SHORTS_PLAYLIST_PREFIXES = ['UUSH', 'UUPS', 'UUMS'];
/** A channel's uploads are `UU` and 22 characters of its id, which can start with `SH` by chance. */
const UPLOADS_PLAYLIST_ID_LENGTH = 24;

export function isShortsPlaylist(playlistId: string): boolean {
    const hasPrefix = SHORTS_PLAYLIST_PREFIXES.some(prefix => playlistId.startsWith(prefix));
    return hasPrefix && playlistId.length !== UPLOADS_PLAYLIST_ID_LENGTH;
}

/** A Mix is an endless list of recommendations. An id that starts with `RDCLAK` is a finite, edited playlist. */
export function isMix(playlistId: string): boolean {
    return playlistId.startsWith('RD') && !playlistId.startsWith('RDCLAK');
}

/** `watchResults` is the object of a watch response that can have a `playlist`. */
export function hasFinitePlaylist(watchResults: unknown): boolean {
    const playlist = getJsonValue(watchResults, 'playlist.playlist') ?? getJsonValue(watchResults, 'playlist');
    const isInfinite = getJsonValue(playlist, 'isInfinite') === true;
    return isJsonObject(playlist) && !isInfinite && !isMix(getJsonString(playlist, 'playlistId') ?? '');
}
