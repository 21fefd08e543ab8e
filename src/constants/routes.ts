import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { CommonActions, type NavigationAction, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Service } from '../filters/settings';
import type { BlockRule } from '../native/NativeBlocking';

interface TabLink {
    /** A URL that the tab has yet to load. */
    url?: string;
    /** The last URL that was opened from the other tab. */
    crossTabUrl?: string;
}

export type TabParamList = {
    Photo: TabLink | undefined;
    Video: TabLink | undefined;
    Insights: undefined;
    Settings: undefined;
};

export type StackParamList = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    MessageVideo: { url: string; videoId: string };
    FiltersSheet: { service: Service };
    Filters: { service: Service };
    Blocking: undefined;
    /** `requestedRule` applies once the user has agreed and the service is on. */
    Disclosure: { requestedRule: BlockRule | null };
    Permissions: undefined;
    /** With `isSignInRequest`, the screen closes after sign-in. */
    Account: { isSignInRequest: true } | undefined;
    Roadmap: undefined;
    Support: undefined;
    SupportThread: { threadId: string };
    Appearance: undefined;
    About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

export const SERVICE_TABS = { photo: 'Photo', video: 'Video' } as const;

/** Closes every screen above the tabs and selects the tab of `service`. Without `link`, its page stays as it is. */
export function createOpenTabAction(service: Service, link: TabLink = {}): NavigationAction {
    return CommonActions.navigate('Tabs', { screen: SERVICE_TABS[service], params: link }, { pop: true });
}
