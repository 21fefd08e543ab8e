import type { PageContext } from '../context/pageContext';
import { createElementObserver } from '../dom/elementObserver';
import { setMark } from '../dom/marks';
import { createNotice, type NoticeContent } from '../dom/notice';

const RULE_ID = 'paused-loader';

interface EmptyFeedOptions {
    /** The element that loads the next page when it enters the viewport. */
    loaderSelector: string;
    onLoadMore: () => void;
}

/** The display states of a feed that the filters emptied. Each call replaces the previous state. */
export interface EmptyFeed {
    showNotice(content: NoticeContent): void;
    /** Adds "Load more" to the notice and hides the loader, which would stay in the viewport and load without end. */
    pauseLoading(content: NoticeContent): void;
    /** Removes the notice and shows the loader. */
    reset(): void;
}

export function createEmptyFeed(context: PageContext, { loaderSelector, onLoadMore }: EmptyFeedOptions): EmptyFeed {
    const notice = createNotice();
    const hiddenLoaders = new Set<Element>();
    const setHidingLoaders = createElementObserver(context, {
        id: RULE_ID,
        selector: loaderSelector,
        onElement(loader): void {
            hiddenLoaders.add(loader);
            setMark(loader, 'hidden', RULE_ID);
        },
    });

    function reset(): void {
        notice.hide();
        setHidingLoaders(false);
        hiddenLoaders.forEach(loader => setMark(loader, 'hidden', null));
        hiddenLoaders.clear();
    }

    return {
        reset,
        showNotice(content): void {
            reset();
            notice.show(content);
        },
        pauseLoading({ actions = [], ...content }): void {
            const loadMoreAction = { label: context.config.text.loadMore, onPress: onLoadMore };
            notice.show({ ...content, actions: [loadMoreAction, ...actions] });
            setHidingLoaders(true);
        },
    };
}
