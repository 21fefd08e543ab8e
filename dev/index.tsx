import '@expo/metro-runtime';
import storage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import type { Dependencies } from '../src/context/DependenciesContext';
import { FakeDevice } from './fakes/FakeDevice';
import { connectDevicePanel } from './preview/devicePanel';
import { previewFileSystem, previewImagePicker } from './preview/filePickers';
import { loadFonts } from './preview/fonts';
import { FIXTURE_ORIGINS } from './sites/origins';
import { PreviewWebView } from './webview/PreviewWebView';

const TOKEN_STORAGE_KEY = 'previewToken';

/** Keeps the token across a reload, as the Keystore does across a restart. */
const previewTokenStore: Dependencies['tokenStore'] = {
    getToken: () => storage.getItem(TOKEN_STORAGE_KEY),
    setToken: token => storage.setItem(TOKEN_STORAGE_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_STORAGE_KEY),
};

async function startPreview(): Promise<void> {
    const device = new FakeDevice();
    connectDevicePanel(device, document.getElementById('device') as HTMLDialogElement);

    const dependencies: Dependencies = {
        ...device.dependencies,
        WebView: PreviewWebView,
        storage,
        tokenStore: previewTokenStore,
        imagePicker: previewImagePicker,
        fileSystem: previewFileSystem,
        fetch,
        serviceOrigins: FIXTURE_ORIGINS,
        apiBaseUrl: new URLSearchParams(location.search).get('api') ?? 'http://localhost:3001',
        updatesUrl: process.env.EXPO_PUBLIC_UPDATES_URL || null,
    };

    // Skia must be loaded before the first module that imports it.
    await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadFonts()]);
    const { App } = await import('../App');
    registerRootComponent(() => <App dependencies={dependencies} />);
}

void startPreview();
