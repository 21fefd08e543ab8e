import type { UsageReport } from '../../src/native/NativeUsage';
import type { FakeDevice } from '../fakes/FakeDevice';
import { createSampleUsageReport, SAMPLE_APPS } from './sampleApps';

function loadUsageReport(variant: string | null): Promise<UsageReport> {
    switch (variant) {
        case 'loading':
            return new Promise(() => undefined);
        case 'error':
            return Promise.reject(new Error('The fake device is set to usage=error.'));
        default:
            return Promise.resolve(createSampleUsageReport(variant === 'none' ? 0 : 1));
    }
}

function applySettings(device: FakeDevice, settings: URLSearchParams): void {
    const service = settings.get('service');
    device.permissionStatus = {
        accessibilityEnabled: service === 'running' || service === 'stopped',
        serviceRunning: service === 'running',
        usageAccess: settings.get('usageAccess') === 'granted',
    };
    device.installedApps = settings.get('apps') === 'none' ? [] : [SAMPLE_APPS.photo, SAMPLE_APPS.video];
    device.loadUsageReport = () => loadUsageReport(settings.get('usage'));
    device.setConnected(settings.get('network') !== 'offline');
}

/** Connects the dialog in preview.html, which stands in for Android. The URL's query holds its settings. */
export function connectDevicePanel(device: FakeDevice, dialog: HTMLDialogElement): void {
    const settings = new URLSearchParams(location.search);
    applySettings(device, settings);

    for (const select of dialog.querySelectorAll('select')) {
        select.value = settings.get(select.name) ?? select.value;
        select.addEventListener('change', () => settings.set(select.name, select.value));
    }

    device.onSystemCall = call => {
        if (call !== 'clearData' && call !== 'deleteBrowsingData') {
            dialog.showModal();
        }
    };

    dialog.addEventListener('close', () => {
        history.replaceState(null, '', `?${settings}`);
        applySettings(device, settings);
        // react-native-web reports this event as a return to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));

        const service = dialog.returnValue;
        dialog.returnValue = '';
        if (service === 'photo' || service === 'video') {
            device.requestHandoff({ ...SAMPLE_APPS[service], service, canPause: true });
        }
    });
}
