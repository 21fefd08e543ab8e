import type { FakeDevice } from '../fakes/FakeDevice';
import { createLaunchableApps, createSampleIcon, SAMPLE_APPS } from './sampleApps';
import { createSampleStatus, createSampleUsageReport } from './sampleReports';

/** Resolves to `result`, unless `variant` is `loading` or `error`. */
function loadResult<Result>(variant: string | null, result: Result): Promise<Result> {
    switch (variant) {
        case 'loading':
            return new Promise(() => undefined);
        case 'error':
            return Promise.reject(new Error('The fake device is set to fail this call.'));
        default:
            return Promise.resolve(result);
    }
}

function applyAppSettings(device: FakeDevice, settings: URLSearchParams): void {
    const { getInstalledApps } = device.dependencies.blocking;
    const apps = settings.get('apps');
    const usage = settings.get('usage');
    device.installedApps = apps === 'none' ? [] : Object.values(SAMPLE_APPS);
    device.launchableApps = apps === 'none' ? [] : createLaunchableApps(Number(apps) || 0);
    device.loadLaunchableApps = () => loadResult(apps, device.launchableApps);
    device.loadAppIcon = async packageName => {
        const app = device.launchableApps.find(candidate => candidate.packageName === packageName);
        return app ? createSampleIcon(app.label) : null;
    };
    device.loadUsageReport = async () => loadResult(usage, createSampleUsageReport(await getInstalledApps(), usage));
    device.loadBlockingStatus = async () =>
        createSampleStatus({
            apps: await getInstalledApps(),
            groupRules: device.groupRules,
            isMeasured: device.permissionStatus.accessibilityEnabled || device.permissionStatus.usageAccess,
            appRestriction: settings.get('appRestriction'),
            tabRestriction: settings.get('tabRestriction'),
        });
}

function applySettings(device: FakeDevice, settings: URLSearchParams): void {
    const service = settings.get('service');
    device.permissionStatus = {
        accessibilityEnabled: service === 'running' || service === 'stopped',
        serviceRunning: service === 'running',
        usageAccess: settings.get('usageAccess') === 'granted',
        notificationsEnabled: settings.get('notifications') === 'granted',
    };
    applyAppSettings(device, settings);
    device.linkHandling = {
        photo: settings.get('links') === 'plainfeed',
        video: settings.get('links') === 'plainfeed',
    };
    device.clipboardText = settings.get('text') ?? '';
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
