import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type InstalledApp = {
    packageName: string;
    label: string;
    /** A `data:` URI of the launcher icon. */
    iconUri: string;
};

export type BlockRule = {
    packageName: string;
    label: string;
    mode: 'off' | 'always' | 'limit';
    limitMinutes: number | null;
    handoff: boolean;
};

/** Every colour is `#RRGGBB`. */
type OverlayPalette = {
    background: string;
    surface: string;
    border: string;
    text: string;
    mutedText: string;
    accent: string;
    onAccent: string;
};

/** Holds both palettes, because the system's colour scheme can change while JavaScript is not running. */
type OverlayTheme = {
    themeMode: 'system' | 'light' | 'dark';
    light: OverlayPalette;
    dark: OverlayPalette;
};

export type HandoffRequest = {
    packageName: string;
    label: string;
    service: 'photo' | 'video';
    /** False when the request came from the block overlay, where a pause would have no effect. */
    canPause: boolean;
};

export interface Spec extends TurboModule {
    /** Returns the supported apps that are installed. */
    getInstalledApps(): Promise<InstalledApp[]>;
    /** Replaces the copy of the rules that the accessibility service reads. */
    setRules(rules: BlockRule[]): Promise<void>;
    setOverlayTheme(theme: OverlayTheme): Promise<void>;
    /** Returns the request that brought the app to the foreground, once. */
    consumeHandoffRequest(): Promise<HandoffRequest | null>;
    /** Pauses the handoff of `packageName` for five minutes and launches that app. */
    pauseHandoff(packageName: string): Promise<void>;
    openLauncher(): void;
    /** Deletes the rules, handoff pauses, overlay theme and usage. Earlier system usage is not imported again. */
    clearData(): Promise<void>;
    /** Emitted when `consumeHandoffRequest` has a new request. */
    readonly onHandoffRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Blocking');
