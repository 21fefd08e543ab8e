import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../context/AppThemeContext';
import type { Service } from '../../filters/settings';
import { SPACING } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { ToolbarButton } from '../ToolbarButton';
import { Typography } from '../Typography';

interface BrowserToolbarProps {
    service: Service;
    /** Null disables the back button. */
    onBack: (() => void) | null;
    onReload: () => void;
}

interface ViewerToolbarProps {
    onBackToChat: () => void;
}

function ToolbarFrame({ children }: { children: ReactNode }): ReactElement {
    const { palette } = useAppTheme();
    return (
        <SafeAreaView
            edges={['top']}
            style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
            {children}
        </SafeAreaView>
    );
}

export function BrowserToolbar({ service, onBack, onReload }: BrowserToolbarProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ToolbarFrame>
            <ToolbarButton
                icon={ArrowLeftIcon}
                label={t('common.back')}
                disabled={!onBack}
                onPress={() => onBack?.()}
            />
            <Typography role="heading" variant="heading" style={styles.title}>
                {t(`common.sites.${service}`)}
            </Typography>
            <ToolbarButton icon={RotateCwIcon} label={t('browser.reload')} onPress={onReload} />
            <ToolbarButton
                icon={ShieldCheckIcon}
                label={t('browser.openFilters')}
                color="accent"
                onPress={() => navigation.navigate('FiltersSheet', { service })}
            />
        </ToolbarFrame>
    );
}

/** Replaces `BrowserToolbar` while a video from a chat plays. */
export function ViewerToolbar({ onBackToChat }: ViewerToolbarProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ToolbarFrame>
            <ActionButton icon={ArrowLeftIcon} label={t('browser.backToChat')} emphasis="text" onPress={onBackToChat} />
        </ToolbarFrame>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    title: { flex: 1 },
});
