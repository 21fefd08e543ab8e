import type { EventSubscription } from 'react-native';
import type { Dependencies } from '../../src/context/DependenciesContext';
import type { BlockRule, HandoffRequest, InstalledApp } from '../../src/native/NativeBlocking';
import type { PermissionStatus } from '../../src/native/NativePermissions';
import type { UsageReport } from '../../src/native/NativeUsage';

type NativeDependencies = Pick<
    Dependencies,
    'appearance' | 'blocking' | 'browsingData' | 'permissions' | 'tokenStore' | 'usage' | 'netInfo'
>;

/** A call whose effect lies outside the app. */
type SystemCall =
    | 'openAccessibilitySettings'
    | 'openUsageAccessSettings'
    | 'openAppInfo'
    | 'openLauncher'
    | 'clearData'
    | 'deleteBrowsingData'
    | `pauseHandoff ${string}`;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): EventSubscription {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) } as EventSubscription;
}

/** Stands in for the native modules in the preview and in tests. It returns its fields and applies no rule. */
export class FakeDevice {
    permissionStatus: PermissionStatus = { accessibilityEnabled: false, serviceRunning: false, usageAccess: false };
    installedApps: InstalledApp[] = [];
    loadUsageReport: () => Promise<UsageReport> = async () => ({ dates: [], apps: [] });
    rules: BlockRule[] = [];
    token: string | null = null;
    onSystemCall: (call: SystemCall) => void = () => undefined;

    private isConnected = true;
    private handoffRequest: HandoffRequest | null = null;
    private readonly connectionListeners = new Set<(state: { isConnected: boolean }) => void>();
    private readonly handoffListeners = new Set<() => void>();
    private readonly serviceListeners = new Set<() => void>();

    readonly dependencies: NativeDependencies = {
        appearance: { setColorScheme: () => undefined },
        blocking: {
            getInstalledApps: async () => this.installedApps,
            setRules: async rules => {
                this.rules = rules;
            },
            setOverlayTheme: async () => undefined,
            consumeHandoffRequest: async () => {
                const request = this.handoffRequest;
                this.handoffRequest = null;
                return request;
            },
            pauseHandoff: async packageName => this.onSystemCall(`pauseHandoff ${packageName}`),
            openLauncher: () => this.onSystemCall('openLauncher'),
            clearData: async () => this.onSystemCall('clearData'),
            onHandoffRequested: listener => addListener(this.handoffListeners, listener),
        },
        browsingData: { deleteBrowsingData: async () => this.onSystemCall('deleteBrowsingData') },
        permissions: {
            getStatus: async () => ({ ...this.permissionStatus }),
            openAccessibilitySettings: () => this.onSystemCall('openAccessibilitySettings'),
            openUsageAccessSettings: () => this.onSystemCall('openUsageAccessSettings'),
            openAppInfo: () => this.onSystemCall('openAppInfo'),
            onServiceStateChanged: listener => addListener(this.serviceListeners, listener),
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
        usage: { getUsageReport: () => this.loadUsageReport() },
        netInfo: {
            addEventListener: listener => {
                listener({ isConnected: this.isConnected });
                return addListener(this.connectionListeners, listener).remove;
            },
        },
    };

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected;
        this.connectionListeners.forEach(listener => listener({ isConnected }));
    }

    setServiceRunning(serviceRunning: boolean): void {
        this.permissionStatus.serviceRunning = serviceRunning;
        this.serviceListeners.forEach(listener => listener());
    }

    requestHandoff(request: HandoffRequest): void {
        this.handoffRequest = request;
        this.handoffListeners.forEach(listener => listener());
    }
}
