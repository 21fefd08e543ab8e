import { addCommandListener } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';

export function startFullscreenControl({ state }: PageContext): void {
    addCommandListener('exitFullscreen', () => document.fullscreenElement && document.exitFullscreen());
    addEventListener(
        'fullscreenchange',
        () => state.update({ isFullscreen: document.fullscreenElement !== null }),
        true,
    );
}
