import * as v from 'valibot';
import { SETTING_KEYS } from './settings';

const MAX_MESSAGE_LENGTH = 16_384;

const pageStateSchema = v.object({
    url: v.pipe(v.string(), v.url()),
    /** The switch that blocks the current route, or the link that was just tapped. */
    blockedBy: v.nullable(v.picklist(SETTING_KEYS)),
    isChatOpen: v.boolean(),
    /** True while a video that was opened from a chat is on screen. */
    isViewerOpen: v.boolean(),
    isFullscreen: v.boolean(),
    /** Empty while the page is healthy. `null` stands for a failure that belongs to no switch. */
    failingSettingKeys: v.array(v.nullable(v.picklist(SETTING_KEYS))),
});

const pageMessageSchema = v.variant('type', [
    /** Sent at start, on every change, and in reply to the `reportState` command. */
    v.object({ type: v.literal('state'), state: pageStateSchema }),
    /** Sent by a page that was configured with `allowedVideoId` when the user leaves that video. */
    v.object({ type: v.literal('returnToChat') }),
]);

const serializedMessageSchema = v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH), v.parseJson(), pageMessageSchema);

export type PageState = v.InferOutput<typeof pageStateSchema>;

export type PageMessage = v.InferOutput<typeof pageMessageSchema>;

function hasOrigin(url: string, origin: string): boolean {
    return url === origin || url.startsWith(`${origin}/`);
}

/** Returns null for an invalid message: the WebView exposes the bridge to every origin and frame. */
export function parsePageMessage(data: string, senderUrl: string, serviceOrigin: string): PageMessage | null {
    const result = v.safeParse(serializedMessageSchema, data);
    if (!result.success || !hasOrigin(senderUrl, serviceOrigin)) {
        return null;
    }
    const message = result.output;
    return message.type === 'state' && !hasOrigin(message.state.url, serviceOrigin) ? null : message;
}
