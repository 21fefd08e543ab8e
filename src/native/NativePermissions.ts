import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PermissionStatus = {
    /** The accessibility service is switched on in system settings. */
    accessibilityEnabled: boolean;
    /** The system has bound the service. A killed service can stay enabled and unbound. */
    serviceRunning: boolean;
    usageAccess: boolean;
    /** Android would show the notification that blocking has stopped. */
    notificationsEnabled: boolean;
};

export interface Spec extends TurboModule {
    getStatus(): Promise<PermissionStatus>;
    openAccessibilitySettings(): void;
    openUsageAccessSettings(): void;
    /** Opens the system page that holds "Allow restricted settings". */
    openAppInfo(): void;
    /** With a null `packageName`, opens Plainfeed's own page. */
    openNotificationSettings(packageName: string | null): void;
    openPictureInPictureSettings(packageName: string): void;
    /** Emitted when the accessibility service connects or disconnects. */
    readonly onServiceStateChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Permissions');
