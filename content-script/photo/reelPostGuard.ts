import { isFilterActive } from '../../src/filters/settings';
import { createElementObserver } from '../shared/dom/elementObserver';
import { getLinkUrl } from '../shared/navigation/links';
import { prepareSelector } from '../shared/rules/selectors';
import type { PhotoContext } from './context';
import { isOpenedPost } from './feed/postCode';
import type { PostSources } from './feed/postFilter';

const REEL_LINK_SELECTOR = '[href*="/reel"]';
const TIMESTAMP_SELECTOR = 'a time';
const REEL_CODE_PATTERN = /\/reels?\/([\w-]+)/;

/** A `/p/` URL also serves reels. Blocks the page once its content shows a reel, unless a message opened it. */
export function startReelPostGuard(
    context: PhotoContext,
    { session, deliveredItems, classifyPost }: PostSources,
): void {
    const { config, route, pageBlock } = context;
    if (!isFilterActive(config.switches, 'hideShortVideo')) {
        return;
    }
    const postSelector = prepareSelector(context, 'post-selectors', config.rules.feed.postSelectors);

    function isOwnReelLink(element: Element): boolean {
        return element.getAttribute('href')?.match(REEL_CODE_PATTERN)?.[1] === route.current.id;
    }

    /** An ordinary post's timestamp links to a `post` route, so one that links to an unlisted path is a reel's. */
    function isOwnUnlistedLink(element: Element): boolean {
        const url = getLinkUrl(element);
        return (
            url !== null &&
            url.pathname.split('/').some(segment => segment === route.current.id) &&
            route.matchUrl(url).name === 'other'
        );
    }

    /** The feed can still be mounted, with reels that are not this post. */
    function isOpenedReel(post: Element | null): boolean {
        const code = route.current.id;
        if (post === null || !isOpenedPost(post, code, postSelector)) {
            return false;
        }
        return classifyPost(post, deliveredItems.getItem(code), 'opened')?.settingKey === 'hideShortVideo';
    }

    const setObserving = createElementObserver(context, {
        id: 'reel-post-guard',
        selector: `${postSelector},${REEL_LINK_SELECTOR},${TIMESTAMP_SELECTOR}`,
        onElement(element): void {
            if (isOwnReelLink(element) || isOwnUnlistedLink(element) || isOpenedReel(element.closest(postSelector))) {
                pageBlock.blockPage('hideShortVideo');
            }
        },
    });
    route.subscribe('reel-post-guard-route', ({ name, url }) =>
        setObserving(name === 'post' && session.decideRoute(url).action === 'allow' && !session.isOnAllowedItem()),
    );
}
