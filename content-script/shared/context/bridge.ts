import { PAGE_COMMAND_EVENT, type PageCommand } from '../../../src/filters/pageCommands';
import type { PageMessage } from '../../../src/filters/pageMessages';

export function postPageMessage(message: PageMessage): void {
    window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function addCommandListener(command: PageCommand, listener: () => void): void {
    addEventListener(PAGE_COMMAND_EVENT, event => {
        if (event instanceof CustomEvent && event.detail === command) {
            listener();
        }
    });
}
