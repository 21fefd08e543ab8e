import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { SERVICE_TABS, type LinkSource, type TabRequest } from '../constants/routes';
import type { ServiceLinkAction } from '../filters/links/resolveLink';
import type { Service } from '../filters/settings';
import type { InstalledApp } from '../native/NativeBlocking';

/** Closes every screen above the tabs and selects the tab of `service`. Without `request`, its page stays as it is. */
export function createOpenTabAction(service: Service, request?: TabRequest): NavigationAction {
    return CommonActions.navigate('Tabs', { screen: SERVICE_TABS[service], params: { request } }, { pop: true });
}

export function createOpenLinkAction(link: ServiceLinkAction, source: LinkSource): NavigationAction {
    const { service, url } = link;
    return link.type === 'openTab'
        ? createOpenTabAction(service, { type: 'link', url, source })
        : CommonActions.navigate('SingleVideo', { service, url, videoId: link.videoId, source });
}

/** Closes the last permission step of the blocking setup. */
export function createFinishSetupAction(handoffApp: InstalledApp | undefined): NavigationAction {
    return handoffApp ? StackActions.replace('HandoffReady', { handoffApp }) : CommonActions.goBack();
}

/** False for a handoff or an incoming link, which close screens with another action type. */
export function isBackAction({ type }: NavigationAction): boolean {
    return type === 'GO_BACK' || type === 'POP';
}
