import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import type { Service } from '../../filters/settings';
import { useSharedText } from '../../hooks/useSharedText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palette';
import { Typography } from '../Typography';

interface ToolbarTitleProps {
    service: Service;
    /** The offer replaces the title, so that it neither covers nor moves the page. */
    isCopiedLinkOffered: boolean;
}

export function ToolbarTitle({ service, isCopiedLinkOffered }: ToolbarTitleProps): ReactElement {
    const { t } = useTranslation();
    const { tint } = getToneColors(useAppTheme().palette, 'accent');
    const { openCopiedLink } = useSharedText();
    const offerLabel = t('links.openCopied');

    return isCopiedLinkOffered ? (
        <TouchableRipple role="button" aria-label={offerLabel} onPress={openCopiedLink} style={styles.offer}>
            <Typography variant="captionStrong" color="accent" style={[styles.offerLabel, { backgroundColor: tint }]}>
                {offerLabel}
            </Typography>
        </TouchableRipple>
    ) : (
        <Typography role="heading" variant="heading" style={styles.title}>
            {t(`common.sites.${service}`)}
        </Typography>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
    offer: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    offerLabel: { padding: SPACING.xs + 2, borderRadius: RADIUS.md, textAlign: 'center' },
});
