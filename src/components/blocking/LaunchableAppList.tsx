import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useLaunchableApps } from '../../hooks/blocking/useLaunchableApps';
import type { LaunchableApp } from '../../native/NativeBlocking';
import { SPACING } from '../../theme/metrics';
import { createAppIndex, searchApps } from '../../utils/appSearch';
import { FormField } from '../FormField';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { Typography } from '../Typography';

interface LaunchableAppListProps {
    renderRow: (app: LaunchableApp) => ReactElement;
}

/** In viewport heights. Only rendered rows load their icons: the visible ones, and half a viewport on each side. */
const WINDOW_SIZE = 2;
const INITIAL_ROW_COUNT = 14;

export function LaunchableAppList({ renderRow }: LaunchableAppListProps): ReactElement {
    const { t, i18n } = useTranslation();
    const appsQuery = useLaunchableApps();
    const [query, setQuery] = useState('');
    const appIndex = useMemo(
        () => createAppIndex(appsQuery.data ?? [], i18n.language),
        [appsQuery.data, i18n.language],
    );

    if (!appsQuery.data) {
        return <QueryPlaceholder query={appsQuery} errorDescription={t('blocking.loadFailed')} />;
    }
    const apps = searchApps(appIndex, query);
    const sections = (['suggested', 'others'] as const)
        .map(key => ({ key, data: apps.filter(app => app.isSuggested === (key === 'suggested')) }))
        .filter(section => section.data.length > 0);

    return (
        <>
            <FormField
                label={t('blocking.apps.search')}
                value={query}
                onChangeText={setQuery}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
            />
            <SectionList
                sections={sections}
                keyExtractor={app => app.packageName}
                renderItem={({ item }) => renderRow(item)}
                renderSectionHeader={({ section }) => (
                    <Typography role="heading" variant="overline" color="mutedText" style={styles.text}>
                        {t(`blocking.apps.${section.key}`)}
                    </Typography>
                )}
                ListEmptyComponent={
                    <Typography style={styles.text}>
                        {appIndex.length > 0
                            ? t('blocking.apps.noMatch', { query: query.trim() })
                            : t('blocking.apps.none')}
                    </Typography>
                }
                ListFooterComponent={
                    <Typography variant="caption" color="mutedText" style={styles.text}>
                        {t('blocking.apps.essentialNote')}
                    </Typography>
                }
                initialNumToRender={INITIAL_ROW_COUNT}
                windowSize={WINDOW_SIZE}
                keyboardShouldPersistTaps="handled"
                style={styles.list}
            />
        </>
    );
}

const styles = StyleSheet.create({
    // Rows have their own padding, so the list extends into the page margin.
    list: { marginHorizontal: -SPACING.lg },
    text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
