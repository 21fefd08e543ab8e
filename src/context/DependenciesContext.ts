import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { NetInfoState } from '@react-native-community/netinfo';
import type * as Clipboard from 'expo-clipboard';
import type * as KeepAwake from 'expo-keep-awake';
import { createContext, type ComponentType, type RefCallback } from 'react';
import type { Appearance, PermissionsAndroid, Share } from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import type { WebView, WebViewProps } from 'react-native-webview';
import type { ServiceOrigins } from '../filters/origins';
import type { Spec as BlockingModule } from '../native/NativeBlocking';
import type { Spec as BrowsingDataModule } from '../native/NativeBrowsingData';
import type { Spec as ClockModule } from '../native/NativeClock';
import type { Spec as LinksModule } from '../native/NativeLinks';
import type { Spec as PermissionsModule } from '../native/NativePermissions';
import type { Spec as TokenStoreModule } from '../native/NativeTokenStore';
import type { Spec as UsageModule } from '../native/NativeUsage';
import type { KeyValueStorage } from '../storage/storedSlice';
import { useRequiredContext } from './useRequiredContext';

export type WebViewHandle = Pick<WebView, 'goBack' | 'reload' | 'injectJavaScript'>;

export type WebViewComponent = ComponentType<WebViewProps & { ref?: RefCallback<WebViewHandle> }>;

/** Everything that exists only on a phone, and the addresses that the app talks to. */
export interface Dependencies {
    WebView: WebViewComponent;
    blocking: BlockingModule;
    browsingData: BrowsingDataModule;
    clock: ClockModule;
    links: LinksModule;
    permissions: PermissionsModule;
    tokenStore: TokenStoreModule;
    usage: UsageModule;
    appearance: Pick<typeof Appearance, 'setColorScheme'>;
    storage: KeyValueStorage;
    clipboard: Pick<typeof Clipboard, 'getStringAsync' | 'setStringAsync'>;
    keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
    runtimePermissions: Pick<typeof PermissionsAndroid, 'request'>;
    shareSheet: Pick<typeof Share, 'share'>;
    netInfo: { addEventListener(listener: (state: Pick<NetInfoState, 'isConnected'>) => void): () => void };
    imagePicker: Pick<typeof ImagePicker, 'launchImageLibrary'>;
    fileSystem: Pick<
        typeof FileSystem,
        'pickFile' | 'read' | 'readDir' | 'unlink' | 'CachesDirectoryPath' | 'ExternalDirectoryPath'
    >;
    fetch: typeof fetch;
    androidVersion: string;
    serviceOrigins: ServiceOrigins;
    apiBaseUrl: string;
    /** The page that offers filter and app updates. Null when the build has none. */
    updatesUrl: string | null;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
    return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
