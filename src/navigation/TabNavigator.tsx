import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ImageIcon from 'lucide-react-native/icons/image';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SquarePlayIcon from 'lucide-react-native/icons/square-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../components/Typography';
import type { TabParamList } from '../constants/routes';
import { useAppTheme } from '../context/AppThemeContext';
import { usePrefetchBlockingStatus } from '../hooks/useBlockingStatus';
import { useEntryRequests } from '../hooks/useEntryRequests';
import { useFilterRestoration } from '../hooks/useFilterRestoration';
import { useLeaveAppOnBack } from '../hooks/useLeaveAppOnBack';
import { useNativeSync } from '../hooks/useNativeSync';
import { InsightsScreen } from '../screens/InsightsScreen';
import { ServiceScreen } from '../screens/ServiceScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { MAX_TAB_FONT_SCALE, useTabBarStyle } from '../theme/useTabBarStyle';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
    Photo: ImageIcon,
    Video: SquarePlayIcon,
    Insights: ChartColumnIcon,
    Settings: SettingsIcon,
};

export function TabNavigator(): ReactElement | null {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    const isEntryHandled = useEntryRequests();
    const tabBarStyle = useTabBarStyle();

    usePrefetchBlockingStatus();
    useNativeSync();
    useFilterRestoration();
    useLeaveAppOnBack();

    if (!isEntryHandled) {
        return null;
    }
    return (
        <Tab.Navigator
            backBehavior="history"
            screenOptions={({ route }) => {
                const Icon = TAB_ICONS[route.name];
                const title = t(`common.tabs.${route.name}`);
                return {
                    title,
                    headerShown: false,
                    tabBarAccessibilityLabel: title,
                    tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
                    tabBarHideOnKeyboard: true,
                    tabBarInactiveTintColor: palette.mutedText,
                    tabBarLabelPosition: 'below-icon',
                    tabBarLabel: ({ color }) => (
                        <Typography
                            variant="small"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
                            style={{ color }}
                        >
                            {title}
                        </Typography>
                    ),
                    tabBarStyle,
                };
            }}
        >
            <Tab.Screen name="Photo" component={ServiceScreen} />
            <Tab.Screen name="Video" component={ServiceScreen} />
            <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
            <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Tab.Navigator>
    );
}
