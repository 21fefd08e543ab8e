import type { PageState } from '../../src/filters/pageMessages';
import type { PhotoContext } from './context';
import { FEED_ROUTES, MESSAGE_ROUTES, type PhotoRouteName } from './routes';
import type { MessageSession } from './viewer/messageSession';
import type { MessageViewer } from './viewer/messageViewer';

function getPageKind(routeName: PhotoRouteName, session: MessageSession): PageState['pageKind'] {
    if (routeName === 'signIn') {
        return 'signIn';
    }
    if (MESSAGE_ROUTES.includes(routeName)) {
        return 'messages';
    }
    if (session.isOnAllowedItem()) {
        return 'messageItem';
    }
    return FEED_ROUTES.includes(routeName) ? 'home' : 'other';
}

/** Maintains `pageKind` and `isChatOpen`. The reels after a message's own are `other`, even at the chat's URL. */
export function startPageKind({ route, state }: PhotoContext, session: MessageSession, viewer: MessageViewer): void {
    let isPastFirstReel = false;

    function updatePageKind(): void {
        const { name } = route.current;
        state.update({
            pageKind: isPastFirstReel ? 'other' : getPageKind(name, session),
            isChatOpen: name === 'chat' || name === 'call',
        });
    }

    viewer.reelAdvances.addListener('page-kind-reels', hasAdvanced => {
        isPastFirstReel = hasAdvanced;
        updatePageKind();
    });
    route.subscribe('page-kind', updatePageKind);
}
