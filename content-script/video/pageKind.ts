import type { PageState } from '../../src/filters/pageMessages';
import type { VideoContext } from './context';
import type { VideoRouteName } from './routes';

function getPageKind(routeName: VideoRouteName, isSingleVideoViewer: boolean): PageState['pageKind'] {
    if (routeName === 'signIn' || routeName === 'home') {
        return routeName;
    }
    return isSingleVideoViewer && routeName === 'short' ? 'messageItem' : 'other';
}

export function startPageKind({ config, route, state }: VideoContext): void {
    route.subscribe('page-kind', ({ name }) =>
        state.update({ pageKind: getPageKind(name, config.isSingleVideoViewer) }),
    );
}
