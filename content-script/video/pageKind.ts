import type { PageState } from '../../src/filters/pageMessages';
import type { VideoContext } from './context';
import type { VideoCatalog } from './videoCatalog';

export function startPageKind({ config, route, state }: VideoContext, catalog: VideoCatalog): void {
    function getPageKind(): PageState['pageKind'] {
        const { name, id } = route.current;
        if (name === 'signIn' || name === 'home') {
            return name;
        }
        // The site redirects a `/shorts/` link with an ordinary video's id to `/watch`, which is no message item.
        const isShort = name === 'short' || catalog.isShort(id);
        return config.isSingleVideoViewer && isShort ? 'messageItem' : 'other';
    }

    function updatePageKind(): void {
        state.update({ pageKind: getPageKind() });
    }

    route.subscribe('page-kind', updatePageKind);
    catalog.addListener('page-kind-response', updatePageKind);
}
