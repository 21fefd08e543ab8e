// @ts-check
import * as fileSystem from '@dr.pogodin/react-native-fs';
import storage from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';
import * as imagePicker from 'react-native-image-picker';
import { WebView } from 'react-native-webview';
import { App } from './App';
import { SERVICE_ORIGINS } from './src/filters/origins';
import blocking from './src/native/NativeBlocking';
import browsingData from './src/native/NativeBrowsingData';
import permissions from './src/native/NativePermissions';
import tokenStore from './src/native/NativeTokenStore';
import usage from './src/native/NativeUsage';

// NetInfo's reachability check sends requests to Google.
netInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('./src/context/DependenciesContext').Dependencies} */
const dependencies = {
    WebView,
    blocking,
    browsingData,
    permissions,
    tokenStore,
    usage,
    appearance: Appearance,
    storage,
    netInfo,
    imagePicker,
    fileSystem,
    fetch,
    serviceOrigins: SERVICE_ORIGINS,
    // Gradle fails a release build unless this variable is an HTTPS URL.
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
};

registerRootComponent(() => <App dependencies={dependencies} />);
