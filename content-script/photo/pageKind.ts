import type { PageState } from '../../src/filters/pageMessages';
import type { PhotoContext } from './context';
import { FEED_ROUTES, MESSAGE_ROUTES, type PhotoRouteName } from './routes';
import type { MessageSession } from './viewer/messageSession';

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

export function startPageKind({ route, state }: PhotoContext, session: MessageSession): void {
    route.subscribe('page-kind', ({ name }) =>
        state.update({ pageKind: getPageKind(name, session), isChatOpen: name === 'chat' || name === 'call' }),
    );
}
