import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { HeaderTitle } from './HeaderTitle';
import { ToolbarButton } from './ToolbarButton';
import { useRefreshControl } from './useRefreshControl';

interface ScreenLayoutProps {
    title: string;
    subtitle?: string;
    /** Stays below the scrolling content, and above the keyboard. */
    footer?: ReactNode;
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
    /** False for children that scroll themselves, such as a `FlatList`. */
    isScrollable?: boolean;
    scrollViewRef?: Ref<ScrollView>;
    children: ReactNode;
}

/** A header over scrolling content. Outside the tab navigator, the header has a back button. */
export function ScreenLayout({
    title,
    subtitle,
    footer,
    onRefresh,
    isScrollable = true,
    scrollViewRef,
    children,
}: ScreenLayoutProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <SafeAreaView edges={isTab ? ['top'] : ['top', 'bottom']} style={styles.fill}>
            <View style={[styles.header, !isTab && styles.headerWithButton]}>
                {!isTab && <ToolbarButton icon={ArrowLeftIcon} label={t('common.back')} onPress={navigation.goBack} />}
                <HeaderTitle title={title} subtitle={subtitle} />
            </View>
            {isScrollable ? (
                <ScrollView
                    ref={scrollViewRef}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refreshControl}
                    contentContainerStyle={[styles.content, styles.scrollingContent]}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.fill, styles.content]}>{children}</View>
            )}
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 72,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    headerWithButton: { paddingLeft: SPACING.xs },
    content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
    scrollingContent: { paddingBottom: SPACING.xl },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
