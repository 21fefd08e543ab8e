import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { DEFAULT_SWITCHES, listActiveSettingKeys } from '../../src/filters/settings';

/** Exposes its props and its ref methods on a host view, where `getWebView` finds them. */
export function FakeWebView({ ref, ...props }) {
    const [handle] = useState(() => ({ goBack: jest.fn(), reload: jest.fn(), injectJavaScript: jest.fn() }));
    useImperativeHandle(ref, () => handle);
    return <View {...props} {...handle} />;
}

/** `service` is 'photo' or 'video' for a tab, and 'viewer' for the single-video viewer. */
export function getWebView(service) {
    return screen.queryByTestId(`${service}-webview`, { includeHiddenElements: true })?.props;
}

function getInjectedValues(service, pattern) {
    return getWebView(service).injectJavaScript.mock.calls.flatMap(([script]) => pattern.exec(script)?.[1] ?? []);
}

export function getSentCommands(service) {
    return getInjectedValues(service, /detail: '(\w+)'/);
}

/** Returns the URLs that the app has had the mounted WebView load. */
export function getLoadedUrls(service) {
    return getInjectedValues(service, /^location\.(?:assign|replace)\("(.*)"\)/);
}

export function emitWebViewEvent(service, callbackName, nativeEvent = {}) {
    return act(async () => getWebView(service)[callbackName]({ nativeEvent }));
}

export function reportNavigation(service, url, canGoBack = false) {
    return emitWebViewEvent(service, 'onLoadStart', { url, canGoBack });
}

/** Resolves to whether the WebView may load `url`. */
export function requestLoad(service, url) {
    return act(async () => getWebView(service).onShouldStartLoadWithRequest({ url }));
}

export function postPageMessage(service, message, senderUrl = SERVICE_ORIGINS[service]) {
    return emitWebViewEvent(service, 'onMessage', { url: senderUrl, data: JSON.stringify(message) });
}

/** Without overrides, reports a page that was loaded with the default filters. */
export function reportPageState(service, overrides = {}, senderUrl = SERVICE_ORIGINS[service]) {
    const state = {
        url: `${SERVICE_ORIGINS[service]}/`,
        rulesVersion: BUILT_IN_RULES[service]?.version ?? 0,
        activeSettingKeys: listActiveSettingKeys(DEFAULT_SWITCHES),
        blockedBy: null,
        isRouteBlocked: false,
        isChatOpen: false,
        isViewerOpen: false,
        isFullscreen: false,
        pageKind: 'other',
        isSignedIn: false,
        hasDraft: false,
        isAdBlockerDialogOpen: false,
        failingSettingKeys: [],
        ...overrides,
    };
    return postPageMessage(service, { type: 'state', state }, senderUrl);
}

/** Without overrides, reports a leak of the ad filter. */
export function reportCheck(service, resultOverrides = {}, messageOverrides = {}) {
    return postPageMessage(service, {
        type: 'checkResults',
        rulesVersion: BUILT_IN_RULES[service].version,
        siteLanguage: 'pt-BR',
        results: [{ ruleId: 'feed-ads', settingKey: 'hideAds', cause: 'leak', isFailing: true, ...resultOverrides }],
        ...messageOverrides,
    });
}
