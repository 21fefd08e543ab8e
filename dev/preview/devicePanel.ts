import type { UsageReport } from '../../src/native/NativeUsage';
import type { FakeDevice } from '../fakes/FakeDevice';
import { createSampleIcon, createSampleUsageReport, SAMPLE_APPS } from './sampleApps';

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
        notificationsEnabled: false,
    };
    device.installedApps = settings.get('apps') === 'none' ? [] : [SAMPLE_APPS.photo, SAMPLE_APPS.video];
    device.loadAppIcon = async packageName => createSampleIcon(packageName);
    device.linkHandling = {
        photo: settings.get('links') === 'plainfeed',
        video: settings.get('links') === 'plainfeed',
    };
    device.clipboardText = settings.get('text') ?? '';
    device.loadUsageReport = () => loadUsageReport(settings.get('usage'));
    device.setConnected(settings.get('network') !== 'offline');
}

/** Connects the dialog in preview.html, which stands in for Android. The URL's query holds its settings. */
export function connectDevicePanel(device: FakeDevice, dialog: HTMLDialogElement): void {
    const settings = new URLSearchParams(location.search);
    applySettings(device, settings);

    for (const field of dialog.querySelectorAll<HTMLSelectElement | HTMLInputElement>('select, input')) {
        field.value = settings.get(field.name) ?? field.value;
        field.addEventListener('input', () => settings.set(field.name, field.value));
    }

    device.onSystemCall = call => {
        if (call !== 'clearData' && call !== 'deleteBrowsingData') {
            dialog.querySelector('output')?.replaceChildren(`Last call: ${call}`);
            dialog.showModal();
        }
    };

    dialog.addEventListener('close', () => {
        history.replaceState(null, '', `?${settings}`);
        applySettings(device, settings);
        // react-native-web reports this event as a return to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));

        const button = dialog.returnValue;
        dialog.returnValue = '';
        if (button === 'photo' || button === 'video') {
            device.requestHandoff({ service: button });
        } else if (button === 'share') {
            device.sendIntent({ type: 'text', text: settings.get('text') ?? '' });
        }
    });
}
