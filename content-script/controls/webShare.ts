import { postPageMessage } from '../shared/context/bridge';

const WEB_PROTOCOLS = ['https:', 'http:'];
const WEB_URL_PATTERN = /https?:\/\/\S+/;
/** Keeps the `share` message within the 16,384 characters that the app accepts. */
const MAX_URL_LENGTH = 8192;

/** Returns the absolute HTTP(S) URL in `url`, or else in `text`. Returns null without one, and for files. */
function findSharedUrl({ url, text, files }: ShareData = {}): string | null {
    const candidate = url ?? text?.match(WEB_URL_PATTERN)?.[0];
    if (candidate === undefined || files?.length) {
        return null;
    }
    try {
        const { protocol, href } = new URL(candidate, location.href);
        return WEB_PROTOCOLS.includes(protocol) && href.length <= MAX_URL_LENGTH ? href : null;
    } catch {
        return null;
    }
}

/** Provides the Web Share API for links, which a WebView lacks, so that the sites' share buttons reach the app. */
export function startWebShare(): void {
    Navigator.prototype.canShare = data => findSharedUrl(data) !== null;
    Navigator.prototype.share = async data => {
        if (!navigator.userActivation.isActive) {
            throw new DOMException('navigator.share requires a user activation', 'NotAllowedError');
        }
        const url = findSharedUrl(data);
        if (url === null) {
            throw new TypeError('navigator.share requires an HTTP(S) URL in data.url or data.text, and no data.files');
        }
        postPageMessage({ type: 'share', url });
    };
}
