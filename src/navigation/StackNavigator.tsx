import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSession } from '../context/SessionContext';
import { AboutScreen } from '../screens/AboutScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BlockingScreen } from '../screens/BlockingScreen';
import { DisclosureScreen } from '../screens/DisclosureScreen';
import { FiltersScreen } from '../screens/FiltersScreen';
import { FiltersSheetScreen } from '../screens/FiltersSheetScreen';
import { MessageVideoScreen } from '../screens/MessageVideoScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { RoadmapScreen } from '../screens/RoadmapScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { SupportThreadScreen } from '../screens/SupportThreadScreen';
import { useAppSelector } from '../storage/hooks';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: 'transparentModal', animation: 'fade' };

export function StackNavigator(): ReactElement {
    const isOnboardingComplete = useAppSelector(state => state.onboarding.isComplete);
    const { isSignedIn } = useSession();

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboardingComplete ? (
                <>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    <Stack.Screen name="MessageVideo" component={MessageVideoScreen} options={{ animation: 'fade' }} />
                    <Stack.Screen name="FiltersSheet" component={FiltersSheetScreen} options={SHEET_OPTIONS} />
                    <Stack.Screen name="Filters" component={FiltersScreen} />
                    <Stack.Screen name="Blocking" component={BlockingScreen} />
                    <Stack.Screen name="Disclosure" component={DisclosureScreen} />
                    <Stack.Screen name="Permissions" component={PermissionsScreen} />
                    <Stack.Screen name="Account" component={AccountScreen} />
                    <Stack.Screen name="Roadmap" component={RoadmapScreen} />
                    <Stack.Screen name="Support" component={SupportScreen} />
                    {isSignedIn && <Stack.Screen name="SupportThread" component={SupportThreadScreen} />}
                    <Stack.Screen name="Appearance" component={AppearanceScreen} />
                    <Stack.Screen name="About" component={AboutScreen} />
                </>
            ) : (
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
        </Stack.Navigator>
    );
}
