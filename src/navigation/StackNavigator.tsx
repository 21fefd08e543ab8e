import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HeldChangeDialog } from '../components/lock/HeldChangeDialog';
import { StorageAlerts } from '../components/StorageAlerts';
import type { StackParamList } from '../constants/routes';
import { AboutScreen } from '../screens/AboutScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { AddAppScreen } from '../screens/AddAppScreen';
import { AppRuleScreen } from '../screens/AppRuleScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BlockingScreen } from '../screens/BlockingScreen';
import { ChooseAppsScreen } from '../screens/ChooseAppsScreen';
import { DisclosureScreen } from '../screens/DisclosureScreen';
import { FiltersScreen } from '../screens/FiltersScreen';
import { FiltersSheetScreen } from '../screens/FiltersSheetScreen';
import { GroupRuleScreen } from '../screens/GroupRuleScreen';
import { HandoffReadyScreen } from '../screens/HandoffReadyScreen';
import { LinksScreen } from '../screens/LinksScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { RoadmapScreen } from '../screens/RoadmapScreen';
import { SettingsLockScreen } from '../screens/SettingsLockScreen';
import { SingleVideoScreen } from '../screens/SingleVideoScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { SupportThreadScreen } from '../screens/SupportThreadScreen';
import { UsageAccessScreen } from '../screens/UsageAccessScreen';
import { useAppSelector } from '../storage/hooks';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal', animation: 'fade' };

/** With Metro's inline requires, `getComponent` loads a screen's module when that screen first opens. */
export function StackNavigator(): ReactElement {
    const isOnboardingComplete = useAppSelector(state => state.onboarding.isComplete);

    return (
        <>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {isOnboardingComplete ? (
                    <>
                        <Stack.Screen name="Tabs" component={TabNavigator} />
                        <Stack.Screen
                            name="SingleVideo"
                            getComponent={() => SingleVideoScreen}
                            options={{ animation: 'fade' }}
                        />
                        <Stack.Screen
                            name="FiltersSheet"
                            getComponent={() => FiltersSheetScreen}
                            options={SHEET_OPTIONS}
                        />
                        <Stack.Screen name="Filters" getComponent={() => FiltersScreen} />
                        <Stack.Screen name="Links" getComponent={() => LinksScreen} />
                        <Stack.Screen name="SettingsLock" getComponent={() => SettingsLockScreen} />
                        <Stack.Screen name="Blocking" getComponent={() => BlockingScreen} />
                        <Stack.Screen name="AddApp" getComponent={() => AddAppScreen} />
                        <Stack.Screen name="AppRule" getComponent={() => AppRuleScreen} />
                        <Stack.Screen name="GroupRule" getComponent={() => GroupRuleScreen} />
                        <Stack.Screen name="ChooseApps" getComponent={() => ChooseAppsScreen} />
                        <Stack.Screen name="Disclosure" getComponent={() => DisclosureScreen} />
                        <Stack.Screen name="UsageAccess" getComponent={() => UsageAccessScreen} />
                        <Stack.Screen name="HandoffReady" getComponent={() => HandoffReadyScreen} />
                        <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
                        <Stack.Screen name="Account" getComponent={() => AccountScreen} />
                        <Stack.Screen name="Roadmap" getComponent={() => RoadmapScreen} />
                        <Stack.Screen name="Support" getComponent={() => SupportScreen} />
                        <Stack.Screen name="SupportThread" getComponent={() => SupportThreadScreen} />
                        <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
                        <Stack.Screen name="About" getComponent={() => AboutScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
                )}
            </Stack.Navigator>
            <StorageAlerts />
            <HeldChangeDialog />
        </>
    );
}
