import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

export function LoadingIndicator(): ReactElement {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    return (
        <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            size="large"
            color={palette.accent}
            style={styles.indicator}
        />
    );
}

const styles = StyleSheet.create({
    indicator: { padding: 48 },
});
