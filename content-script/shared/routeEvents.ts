import type { RouteDecision, RouteMatch } from '../../src/filters/routes';
import { isolateCallback } from './health';

interface RouteEvent {
    url: URL;
    route: RouteMatch;
    decision: RouteDecision;
}

const listeners: ((event: RouteEvent) => void)[] = [];

/** Calls `listener` for the first URL, and synchronously on each change of URL. Add it while the script starts. */
export function addRouteListener(listener: (event: RouteEvent) => void): void {
    listeners.push(isolateCallback(listener));
}

export function dispatchRouteEvent(event: RouteEvent): void {
    listeners.forEach(listener => listener(event));
}
