import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Action } from '@reduxjs/toolkit';
import type { SingleVideo } from '../filters/links/singleVideo';
import type { Service } from '../filters/settings';
import type { GroupRule, InstalledApp } from '../native/NativeBlocking';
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

/** The action that stores a rule, and the one that restores what was stored before. */
export interface RuleChange {
    applyAction: Action;
    revertAction: Action;
}

interface GroupRuleParams {
    /** The form adds a rule unless one with this id is stored. */
    ruleId: string;
    conditionType: GroupRule['condition']['type'];
    /** The selection that ChooseApps starts with, and then returns to the form. */
    chosenPackageNames?: string[];
}

export type StackParamList = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    SingleVideo: SingleVideo & { source: LinkSource };
    FiltersSheet: { service: Service };
    Filters: { service: Service };
    Links: undefined;
    SettingsLock: undefined;
    Blocking: undefined;
    AddApp: undefined;
    AppRule: { app: Pick<InstalledApp, 'packageName' | 'label'> };
    GroupRule: GroupRuleParams;
    ChooseApps: Required<GroupRuleParams>;
    /** `ruleChange` applies at "I agree". With `handoffApp`, the setup ends on HandoffReady. */
    Disclosure: { ruleChange?: RuleChange; handoffApp?: InstalledApp };
    UsageAccess: { handoffApp?: InstalledApp };
    HandoffReady: { handoffApp: InstalledApp };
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
