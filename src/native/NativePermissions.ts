import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PermissionStatus = {
    /** The accessibility service is switched on in system settings. */
    accessibilityEnabled: boolean;
    /** The system has bound the service. A killed service can stay enabled and unbound. */
    serviceRunning: boolean;
    usageAccess: boolean;
};

export interface Spec extends TurboModule {
    getStatus(): Promise<PermissionStatus>;
    openAccessibilitySettings(): void;
    openUsageAccessSettings(): void;
    /** Opens the system page that holds "Allow restricted settings". */
    openAppInfo(): void;
    /** Emitted when the accessibility service connects or disconnects. */
    readonly onServiceStateChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Permissions');
