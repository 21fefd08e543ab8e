import { isInChatContext } from '../../src/filters/photoRoutes';
import { isFilterActive } from '../../src/filters/settings';
import { createElementObserver } from '../shared/elementObserver';
import { isMarked } from '../shared/marks';
import { blockPage } from '../shared/pageBlock';
import { addRouteListener } from '../shared/routeEvents';
import type { PhotoConfig } from './config';
import { getDeliveredItem } from './feed/deliveredItems';
import { createPostClassifier } from './feed/postClassifier';
import { getPostCode } from './feed/postCode';
import { getViewerContext } from './viewer/viewerContext';

/** A `/p/` URL also serves reels. Outside a chat, blocks the page as soon as its content shows that it is one. */
export function startReelPostGuard(config: PhotoConfig): void {
    if (!isFilterActive(config.switches, 'hideShortVideo')) {
        return;
    }
    const classifyPost = createPostClassifier(config);
    let code: string | null = null;

    /** The feed can still be mounted, with reels that are not this post. */
    function isOpenedReel(post: Element | null): boolean {
        const isOpenedPost = post !== null && !isMarked(post) && (getPostCode(post) ?? code) === code;
        return isOpenedPost && classifyPost(post, getDeliveredItem(code))?.settingKey === 'hideShortVideo';
    }

    const setObserving = createElementObserver({
        selector: 'article,[href*="/reel"]',
        onElement(element): void {
            const isOwnReelLink = element.getAttribute('href')?.match(/\/reels?\/([\w-]+)/)?.[1] === code;
            if (isOwnReelLink || isOpenedReel(element.closest('article'))) {
                blockPage('hideShortVideo');
            }
        },
    });
    addRouteListener(({ route, decision }) => {
        code = route.id;
        setObserving(
            route.name === 'post' && decision.action === 'allow' && !isInChatContext(getViewerContext(), route),
        );
    });
}
