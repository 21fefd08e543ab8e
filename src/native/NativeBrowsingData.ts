import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Deletes the cookies, web storage and cache of every WebView. Unmount the WebViews first. */
    deleteBrowsingData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BrowsingData');
