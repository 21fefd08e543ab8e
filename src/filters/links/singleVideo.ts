import type { Service } from '../settings';
import { getUntrackedPath } from './serviceUrls';

/** One reel, post or Short, for the single-video viewer. */
export interface SingleVideo {
    service: Service;
    url: string;
    /** Null for a `/share/` link, whose token is not the id. */
    videoId: string | null;
}

/** The first group of a pattern, if it has one, captures the id. */
const ITEM_PATHS: Record<Service, RegExp[]> = {
    photo: [
        /^\/share\/[\w-]/i,
        /^\/reels\/videos\/([\w-]+)/i,
        // The optional prefix is a user name or `popular/<topic>`.
        /^(?:\/[\w.]+|\/popular\/[^/]+)??\/(?:reels?|tv|p)\/(?!(?:audio|videos)(?:\/|$))([\w-]+)/i,
    ],
    video: [/^\/shorts\/([\w-]{11})\/?$/i],
};

/** Returns null unless `url`, which is on the origin of `service`, names exactly one item. */
export function findSingleVideo(url: URL, service: Service): SingleVideo | null {
    const match = ITEM_PATHS[service].map(pattern => pattern.exec(url.pathname)).find(Boolean);
    return match ? { service, url: url.origin + getUntrackedPath(url, service), videoId: match[1] ?? null } : null;
}
