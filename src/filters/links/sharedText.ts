import type { ServiceOrigins } from '../origins';
import { resolveLink, type ServiceLinkAction } from './resolveLink';

const MAX_TEXT_LENGTH = 10_000;

/** Starts at a scheme or a bare host name, and ends before white space, an emoji or non-ASCII punctuation. */
const LINK_PATTERN = /(?:javascript:|\b[a-z]+:\/\/|(?<![\w@.-])(?=[\w-]+\.[a-z]))[!-~\p{L}\p{M}]+/giu;

const TRAILING_PUNCTUATION = /[.,;:!?*'")\]}>]+$/;

type SharedTextResult = ServiceLinkAction | { type: 'rejected'; cause: 'tooLong' | 'noLink' | 'unsupportedLink' };

/** Resolves the first link to one of the services in a text that was shared or copied. */
export function resolveSharedText(text: string, origins: ServiceOrigins): SharedTextResult {
    if (text.length > MAX_TEXT_LENGTH) {
        return { type: 'rejected', cause: 'tooLong' };
    }
    const actions = (text.match(LINK_PATTERN) ?? [])
        .map(link => link.replace(TRAILING_PUNCTUATION, ''))
        .map(link => (/^[a-z]+:/i.test(link) ? link : `https://${link}`))
        .map(url => resolveLink(url, { service: null, origins, isFromMessage: true }));
    const serviceAction = actions.find(action => action.type === 'openTab' || action.type === 'openSingleVideo');
    return serviceAction ?? { type: 'rejected', cause: actions.length === 0 ? 'noLink' : 'unsupportedLink' };
}
