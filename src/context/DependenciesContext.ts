import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { NetInfoState } from '@react-native-community/netinfo';
import { createContext, type ComponentType, type RefCallback } from 'react';
import type { Appearance } from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import type { WebView, WebViewProps } from 'react-native-webview';
import type { ServiceOrigins } from '../filters/origins';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Spec as BlockingModule } from '../native/NativeBlocking';
import type { Spec as BrowsingDataModule } from '../native/NativeBrowsingData';
import type { Spec as PermissionsModule } from '../native/NativePermissions';
import type { Spec as TokenStoreModule } from '../native/NativeTokenStore';
import type { Spec as UsageModule } from '../native/NativeUsage';

export type WebViewHandle = Pick<WebView, 'goBack' | 'reload' | 'injectJavaScript'>;

export type WebViewComponent = ComponentType<WebViewProps & { ref?: RefCallback<WebViewHandle> }>;

/** Everything that exists only on a phone, and the addresses that the app talks to. */
export interface Dependencies {
    WebView: WebViewComponent;
    blocking: BlockingModule;
    browsingData: BrowsingDataModule;
    permissions: PermissionsModule;
    tokenStore: TokenStoreModule;
    usage: UsageModule;
    appearance: Pick<typeof Appearance, 'setColorScheme'>;
    storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;
    netInfo: { addEventListener(listener: (state: Pick<NetInfoState, 'isConnected'>) => void): () => void };
    imagePicker: Pick<typeof ImagePicker, 'launchImageLibrary'>;
    fileSystem: Pick<
        typeof FileSystem,
        'pickFile' | 'read' | 'readDir' | 'unlink' | 'CachesDirectoryPath' | 'ExternalDirectoryPath'
    >;
    fetch: typeof fetch;
    serviceOrigins: ServiceOrigins;
    apiBaseUrl: string;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
    return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
