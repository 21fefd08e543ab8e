import type { FrameEvent, FrameState } from '../protocol';

export function postToParent(event: FrameEvent): void {
    window.parent.postMessage(event, '*');
}

export function getFrameState(): FrameState {
    return JSON.parse(window.name);
}

export function updateFrameState(changes: Partial<FrameState>): void {
    window.name = JSON.stringify({ ...getFrameState(), ...changes });
}
