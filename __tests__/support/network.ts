import { setAppState, triggerDeviceEvent } from './app';
import { createFakeApi, failConnection } from './fakeApi';

/** The phone reports no connection, and every request fails. */
export function loseNetwork({ api, device }) {
    for (const route of Object.keys(api.handlers)) {
        api.handlers[route] = failConnection;
    }
    return triggerDeviceEvent(() => device.setConnected(false));
}

/** Restores the default handlers, and sends both events on which the app fetches again. */
export async function restoreNetwork({ api, device }) {
    Object.assign(api.handlers, createFakeApi().handlers);
    await triggerDeviceEvent(() => device.setConnected(true));
    await setAppState('active');
}
