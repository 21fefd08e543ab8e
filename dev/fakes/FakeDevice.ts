import type { EventSubscription } from 'react-native';
import type { Dependencies } from '../../src/context/DependenciesContext';
import type {
    BlockingStatus,
    BlockRule,
    GroupRule,
    HandoffRequest,
    InstalledApp,
    LaunchableApp,
    VisibleSection,
} from '../../src/native/NativeBlocking';
import type { IncomingIntent, LinkHandling } from '../../src/native/NativeLinks';
import type { PermissionStatus } from '../../src/native/NativePermissions';
import type { UsageReport } from '../../src/native/NativeUsage';

type NativeDependencies = Omit<
    Dependencies,
    'WebView' | 'storage' | 'imagePicker' | 'fileSystem' | 'fetch' | 'serviceOrigins' | 'apiBaseUrl' | 'updatesUrl'
>;

/** A call whose effect lies outside the app, followed by its argument. */
type SystemCall =
    | 'openAccessibilitySettings'
    | 'openUsageAccessSettings'
    | 'openAppInfo'
    | 'leaveApp'
    | 'clearData'
    | 'deleteBrowsingData'
    | `${'launchApp' | 'grantExemption' | 'requestPermission' | 'openExternalUrl' | 'share'} ${string}`
    | `${'openNotificationSettings' | 'openPictureInPictureSettings' | 'openLinkSettings'} ${string}`;

type DeviceEvent = 'connection' | 'handoff' | 'incomingIntent' | 'serviceState' | 'blockingStatus';

/** Stands in for the native modules in the preview and in tests. It returns its fields and applies no rule. */
export class FakeDevice {
    permissionStatus: PermissionStatus = {
        accessibilityEnabled: false,
        serviceRunning: false,
        usageAccess: false,
        notificationsEnabled: false,
    };
    permissionRequestResult: 'granted' | 'denied' | 'never_ask_again' = 'granted';
    /** `getInstalledApps` returns these, and the entries of `launchableApps` that a rule names. */
    installedApps: InstalledApp[] = [];
    launchableApps: LaunchableApp[] = [];
    loadLaunchableApps: () => Promise<LaunchableApp[]> = async () => this.launchableApps;
    loadAppIcon: (packageName: string) => Promise<string | null> = async () => null;
    loadUsageReport: (dayCount: number) => Promise<UsageReport> = async () => ({
        dates: [],
        measuredDates: [],
        apps: [],
        sections: { messages: [], photo: [], video: [], unclassified: [] },
    });
    blockingStatus: BlockingStatus = { apps: [], photoRestriction: null, videoRestriction: null, sharedLimits: [] };
    loadBlockingStatus: () => Promise<BlockingStatus> = async () => this.blockingStatus;
    linkHandling: LinkHandling = { photo: false, video: false };
    rules: BlockRule[] = [];
    groupRules: GroupRule[] = [];
    visibleSection: VisibleSection = 'none';
    token: string | null = null;
    clipboardText = '';
    isScreenKeptOn = false;
    getMonotonicMs: () => number = () => Date.now();
    onSystemCall: (call: SystemCall) => void = () => undefined;

    private isConnected = true;
    private handoffRequest: HandoffRequest | null = null;
    private incomingIntent: IncomingIntent | null = null;
    private readonly listeners = new Set<{ event: DeviceEvent; listener: () => unknown }>();

    readonly dependencies: NativeDependencies = {
        androidVersion: '15',
        appearance: { setColorScheme: () => undefined },
        blocking: {
            getInstalledApps: async () => [...this.installedApps, ...this.listAddedApps()],
            getLaunchableApps: () => this.loadLaunchableApps(),
            getAppIcon: packageName => this.loadAppIcon(packageName),
            launchApp: packageName => this.onSystemCall(`launchApp ${packageName}`),
            setRules: async (rules, groupRules) => {
                this.rules = rules;
                this.groupRules = groupRules;
            },
            setOverlayTheme: async () => undefined,
            getStatus: () => this.loadBlockingStatus(),
            setVisibleSection: section => {
                this.visibleSection = section;
            },
            consumeHandoffRequest: async () => {
                const request = this.handoffRequest;
                this.handoffRequest = null;
                return request;
            },
            grantExemption: async packageName => this.onSystemCall(`grantExemption ${packageName}`),
            leaveApp: () => this.onSystemCall('leaveApp'),
            clearData: async () => this.onSystemCall('clearData'),
            onHandoffRequested: listener => this.addListener('handoff', listener),
            onStatusChanged: listener => this.addListener('blockingStatus', listener),
        },
        browsingData: {
            deleteBrowsingData: async () => this.onSystemCall('deleteBrowsingData'),
            getWebViewVersion: async () => '140.0.7339.51',
        },
        clipboard: {
            getStringAsync: async () => this.clipboardText,
            setStringAsync: async text => {
                this.clipboardText = text;
                return true;
            },
        },
        clock: { getMonotonicMs: () => this.getMonotonicMs() },
        keepAwake: {
            activateKeepAwakeAsync: async () => {
                this.isScreenKeptOn = true;
            },
            deactivateKeepAwake: async () => {
                this.isScreenKeptOn = false;
            },
        },
        links: {
            consumeIncomingIntent: async () => {
                const intent = this.incomingIntent;
                this.incomingIntent = null;
                return intent;
            },
            getLinkHandling: async () => this.linkHandling,
            openLinkSettings: packageName => this.onSystemCall(`openLinkSettings ${packageName}`),
            openExternalUrl: async url => this.onSystemCall(`openExternalUrl ${url}`),
            onIncomingIntent: listener => this.addListener('incomingIntent', listener),
        },
        netInfo: {
            addEventListener: listener => {
                const reportState = (): void => listener({ isConnected: this.isConnected });
                reportState();
                return this.addListener('connection', reportState).remove;
            },
        },
        permissions: {
            getStatus: async () => ({ ...this.permissionStatus }),
            openAccessibilitySettings: () => this.onSystemCall('openAccessibilitySettings'),
            openUsageAccessSettings: () => this.onSystemCall('openUsageAccessSettings'),
            openAppInfo: () => this.onSystemCall('openAppInfo'),
            openNotificationSettings: packageName => this.onSystemCall(`openNotificationSettings ${packageName}`),
            openPictureInPictureSettings: packageName =>
                this.onSystemCall(`openPictureInPictureSettings ${packageName}`),
            onServiceStateChanged: listener => this.addListener('serviceState', listener),
        },
        runtimePermissions: {
            request: async permission => {
                this.onSystemCall(`requestPermission ${permission}`);
                return this.permissionRequestResult;
            },
        },
        shareSheet: {
            share: async ({ message }) => {
                this.onSystemCall(`share ${message}`);
                return { action: 'sharedAction' };
            },
        },
        tokenStore: {
            getToken: async () => this.token,
            setToken: async token => {
                this.token = token;
            },
            deleteToken: async () => {
                this.token = null;
            },
        },
        usage: { getUsageReport: dayCount => this.loadUsageReport(dayCount) },
    };

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected;
        this.emitEvent('connection');
    }

    setServiceRunning(serviceRunning: boolean): void {
        this.permissionStatus = { ...this.permissionStatus, serviceRunning };
        this.emitEvent('serviceState');
    }

    updateBlockingStatus(changes: Partial<BlockingStatus>): void {
        this.blockingStatus = { ...this.blockingStatus, ...changes };
        this.emitEvent('blockingStatus');
    }

    requestHandoff(request: HandoffRequest): void {
        this.handoffRequest = request;
        this.emitEvent('handoff');
    }

    sendIntent(intent: IncomingIntent): void {
        this.incomingIntent = intent;
        this.emitEvent('incomingIntent');
    }

    private listAddedApps(): InstalledApp[] {
        const packageNames = [
            ...this.rules.map(rule => rule.packageName),
            ...this.groupRules.flatMap(rule => rule.packageNames),
        ].filter(packageName => !this.installedApps.some(app => app.packageName === packageName));
        return this.launchableApps
            .filter(app => packageNames.includes(app.packageName))
            .map(({ packageName, label }) => ({ packageName, label, service: null }));
    }

    private addListener(event: DeviceEvent, listener: () => unknown): EventSubscription {
        const entry = { event, listener };
        this.listeners.add(entry);
        return { remove: () => void this.listeners.delete(entry) } as EventSubscription;
    }

    private emitEvent(event: DeviceEvent): void {
        [...this.listeners].filter(entry => entry.event === event).forEach(entry => entry.listener());
    }
}
