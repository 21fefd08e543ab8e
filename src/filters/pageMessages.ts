import * as v from 'valibot';
import { checkResultSchema } from './ruleChecks';
import { SETTING_KEYS } from './settings';

const MAX_MESSAGE_LENGTH = 16_384;

const PAGE_KINDS = [
    /** A sign-in, two-factor, consent or account page. */
    'signIn',
    /** The inbox or a chat, with or without a video overlay. */
    'messages',
    /** The one reel, story, post or Short that a message opened, at its own URL. */
    'messageItem',
    'home',
    'other',
] as const;

const urlSchema = v.pipe(v.string(), v.url());

const pageStateSchema = v.object({
    url: urlSchema,
    /** The filters that this document was loaded with. */
    rulesVersion: v.number(),
    activeSettingKeys: v.array(v.picklist(SETTING_KEYS)),
    pageKind: v.picklist(PAGE_KINDS),
    /** The switch that blocks the current route, or the link that was just tapped. */
    blockedBy: v.nullable(v.picklist(SETTING_KEYS)),
    /** True when `blockedBy` is about the current route. */
    isRouteBlocked: v.boolean(),
    isChatOpen: v.boolean(),
    /** True while a video that was opened from a chat is on screen. */
    isViewerOpen: v.boolean(),
    isFullscreen: v.boolean(),
    /** True once the document has shown navigation that Instagram gives only to a signed-in user. */
    isSignedIn: v.boolean(),
    /** True while a message or comment field of the current route holds text that the user entered. */
    hasDraft: v.boolean(),
    isAdBlockerDialogOpen: v.boolean(),
    /** Empty while the page is healthy. `null` stands for a failure that belongs to no switch. */
    failingSettingKeys: v.array(v.nullable(v.picklist(SETTING_KEYS))),
});

const pageMessageSchema = v.variant('type', [
    /** Sent at start, on every change, and in reply to the `reportState` command. */
    v.object({ type: v.literal('state'), state: pageStateSchema }),
    /** The first result of each check in a document, and each later change. `rulesVersion` is the page's. */
    v.object({
        type: v.literal('checkResults'),
        rulesVersion: v.number(),
        /** The document's `lang` attribute. It appears in reports, so anything but a language tag is dropped. */
        siteLanguage: v.fallback(v.optional(v.pipe(v.string(), v.regex(/^[a-z]{2,3}([-_]\w{2,4}){0,2}$/i))), undefined),
        results: v.array(checkResultSchema),
    }),
    /** Sent in the single-video viewer when the user leaves its item. */
    v.object({ type: v.literal('returnToChat') }),
    /** Sent instead of navigating from a chat to the item at `url`, which would unmount a draft. */
    v.object({ type: v.literal('openSingleVideo'), url: urlSchema }),
    /** Sent in a tab when the video of a `/watch` page turns out to be a Short, whatever the switches are. */
    v.object({ type: v.literal('shortVideoDetected'), videoId: v.pipe(v.string(), v.regex(/^[\w-]{11}$/)) }),
    /** The reply to the `stopAfterCurrentVideo` command. */
    v.object({ type: v.literal('playbackFinished') }),
    /** Sent by `navigator.share`, and in reply to the `sharePage` command. */
    v.object({ type: v.literal('share'), url: urlSchema }),
]);

const serializedMessageSchema = v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH), v.parseJson(), pageMessageSchema);

export type PageState = v.InferOutput<typeof pageStateSchema>;

export type PageMessage = v.InferOutput<typeof pageMessageSchema>;

/** True in a chat and on the one video that a message opened. False in the inbox. */
export function isInChat({ pageKind, isChatOpen, isViewerOpen }: PageState): boolean {
    return pageKind === 'messageItem' || (pageKind === 'messages' && (isChatOpen || isViewerOpen));
}

function hasOrigin(url: string, origin: string): boolean {
    return url === origin || url.startsWith(`${origin}/`);
}

/** Returns the URL in `message` that the app would load or treat as the current page. */
function getPageUrl(message: PageMessage): string | null {
    if (message.type === 'state') {
        return message.state.url;
    }
    return message.type === 'openSingleVideo' ? message.url : null;
}

/** Returns null for an invalid message: the site's own scripts can use the bridge too. */
export function parsePageMessage(data: string, senderUrl: string, serviceOrigin: string): PageMessage | null {
    const result = v.safeParse(serializedMessageSchema, data);
    if (!result.success || !hasOrigin(senderUrl, serviceOrigin)) {
        return null;
    }
    const message = result.output;
    return hasOrigin(getPageUrl(message) ?? senderUrl, serviceOrigin) ? message : null;
}
