import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { HandoffRequest } from '../../native/NativeBlocking';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palette';
import { Typography } from '../Typography';

interface PauseHandoffButtonProps {
    request: HandoffRequest;
}

/** Takes the position of the toolbar's title, so that it neither covers nor moves the page. */
export function PauseHandoffButton({ request }: PauseHandoffButtonProps): ReactElement {
    const { t } = useTranslation();
    const { blocking } = useDependencies();
    const showSnackbar = useShowSnackbar();
    const { tint } = getToneColors(useAppTheme().palette, 'accent');
    const label = t('blocking.handoff.pause', { app: request.label });

    function pauseHandoff(): void {
        blocking
            .pauseHandoff(request.packageName)
            .catch(() => showSnackbar(t('blocking.handoff.pauseFailed', { app: request.label })));
    }

    return (
        <TouchableRipple role="button" aria-label={label} onPress={pauseHandoff} style={styles.touchTarget}>
            <Typography variant="captionStrong" color="accent" style={[styles.label, { backgroundColor: tint }]}>
                {label}
            </Typography>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    touchTarget: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    label: { padding: SPACING.sm, borderRadius: RADIUS.md, textAlign: 'center' },
});
