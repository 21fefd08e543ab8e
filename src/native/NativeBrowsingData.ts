import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Deletes the cookies, web storage and cache of every WebView. Unmount the WebViews first. */
    deleteBrowsingData(): Promise<void>;
    /** Returns the version name of the system's WebView package, or null when there is none. */
    getWebViewVersion(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BrowsingData');
