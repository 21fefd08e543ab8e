// @ts-check
import * as fileSystem from '@dr.pogodin/react-native-fs';
import storage from '@react-native-async-storage/async-storage';
import netInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as clipboard from 'expo-clipboard';
import * as keepAwake from 'expo-keep-awake';
import { Appearance, PermissionsAndroid, Platform, Share } from 'react-native';
import * as imagePicker from 'react-native-image-picker';
import { WebView } from 'react-native-webview';
import { App } from './App';
import { SERVICE_ORIGINS } from './src/filters/origins';
import blocking from './src/native/NativeBlocking';
import browsingData from './src/native/NativeBrowsingData';
import clock from './src/native/NativeClock';
import links from './src/native/NativeLinks';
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
    clock,
    links,
    permissions,
    tokenStore,
    usage,
    appearance: Appearance,
    storage,
    clipboard,
    keepAwake,
    runtimePermissions: PermissionsAndroid,
    shareSheet: Share,
    netInfo,
    imagePicker,
    fileSystem,
    fetch,
    androidVersion: /** @type {import('react-native').PlatformAndroidStatic} */ (Platform).constants.Release,
    serviceOrigins: SERVICE_ORIGINS,
    // Gradle fails a release build unless this variable is an HTTPS URL.
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    updatesUrl: process.env.EXPO_PUBLIC_UPDATES_URL || null,
};

registerRootComponent(() => <App dependencies={dependencies} />);
