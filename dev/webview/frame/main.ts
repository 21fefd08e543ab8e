import type { FrameCommand } from '../protocol';
import { isolateHistory } from './history';
import { interceptNavigation } from './navigation';
import { getFrameState, postToParent, updateFrameState } from './parent';
import { isolateSessionStorage } from './sessionStorage';
import { emulateTouch } from './touchEmulation';

function runScript(source: string): void {
    const script = Object.assign(document.createElement('script'), { textContent: source });
    document.head.append(script);
    script.remove();
}

function handleCommand({ source, data: command }: MessageEvent<FrameCommand>): void {
    if (source !== window.parent) {
        return;
    }
    switch (command.type) {
        case 'goBack':
            return history.back();
        case 'runScript':
            return runScript(command.script);
        case 'setDocumentStartScript':
            return updateFrameState({ documentStartScript: command.script });
    }
}

/** Gives the page what a WebView would, and then runs the app's document-start script. */
function connectToPreview(): void {
    const { frameId, documentStartScript } = getFrameState();
    isolateHistory();
    isolateSessionStorage(frameId);
    interceptNavigation();
    emulateTouch();
    Object.assign(window, {
        ReactNativeWebView: { postMessage: (data: string) => postToParent({ type: 'message', data }) },
    });
    window.addEventListener('message', handleCommand);
    window.addEventListener('load', () => postToParent({ type: 'loadEnd' }));
    runScript(documentStartScript);
}

// A site that is opened in its own browser tab stays unfiltered.
if (window.parent !== window) {
    connectToPreview();
}
