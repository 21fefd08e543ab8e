import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SingleVideo } from '../filters/links/singleVideo';
import type { Service } from '../filters/settings';
import type { BlockRule } from '../native/NativeBlocking';
import type { StartPage } from './startPages';

/** Where a link was opened, if not in the WebView that shows it. */
export type LinkSource = 'chat' | 'otherTab' | 'otherApp' | 'clipboard';

export type TabRequest =
    | { type: 'link'; url: string; source: LinkSource }
    | { type: 'shortcut'; startPage: StartPage }
    | { type: 'handoff' };

/** The tab removes `request` once it has handled it. */
type ServiceTabParams = { request?: TabRequest } | undefined;

export type TabParamList = {
    Photo: ServiceTabParams;
    Video: ServiceTabParams;
    Insights: undefined;
    Settings: undefined;
};

export type StackParamList = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    SingleVideo: SingleVideo & { source: LinkSource };
    FiltersSheet: { service: Service };
    Filters: { service: Service };
    Links: undefined;
    SettingsLock: undefined;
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
