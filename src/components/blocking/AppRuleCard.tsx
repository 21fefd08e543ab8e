import PictureInPictureIcon from 'lucide-react-native/icons/picture-in-picture-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppStatus } from '../../hooks/blocking/useAppStatus';
import { useBlockRule } from '../../hooks/blocking/useBlockRule';
import { useRuleChanges } from '../../hooks/blocking/useRuleChanges';
import type { BlockRule, InstalledApp } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { selectHasActiveRule } from '../../storage/selectors';
import { SPACING } from '../../theme/metrics';
import { BLOCK_MODES, LIMIT_MINUTES } from '../../utils/blockRule';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { Typography } from '../Typography';
import { AppStatusRow } from './AppStatusRow';
import { DailyLimitRow } from './DailyLimitRow';
import { TimedUnlockRow } from './TimedUnlockRow';

interface AppRuleCardProps {
    app: InstalledApp;
}

export function AppRuleCard({ app }: AppRuleCardProps): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    const { requestBlockRule } = useRuleChanges();
    const rule = useBlockRule(app);
    const status = useAppStatus(app.packageName);
    const hasActiveRule = useAppSelector(state => selectHasActiveRule(state, app.packageName));
    const limitMinutes = rule.limitMinutes ?? LIMIT_MINUTES.initial;

    function changeRule(change: Partial<BlockRule>): void {
        requestBlockRule({ ...rule, ...change });
    }

    return (
        <RowGroup>
            <AppStatusRow app={app} />
            <View style={styles.mode}>
                <Typography variant="label">{t('blocking.modeTitle')}</Typography>
                <SegmentedControl
                    label={t('blocking.modeLabel', { app: app.label })}
                    values={BLOCK_MODES}
                    selectedValue={rule.mode}
                    getLabel={mode => t(`blocking.modes.${mode}`)}
                    onSelect={mode => changeRule(mode === 'limit' ? { mode, limitMinutes } : { mode })}
                />
            </View>
            {rule.mode === 'limit' && (
                <DailyLimitRow
                    appLabel={app.label}
                    limitMinutes={limitMinutes}
                    onChange={minutes => changeRule({ limitMinutes: minutes })}
                />
            )}
            {app.service !== null && (
                <SwitchRow
                    title={t('blocking.handoff.title')}
                    description={t(`blocking.handoff.descriptions.${rule.mode}`, { app: app.label })}
                    value={rule.handoff}
                    onValueChange={handoff => changeRule({ handoff })}
                />
            )}
            {status?.restriction && <TimedUnlockRow app={app} durationMs={status.exemptionDurationMs} />}
            {app.service === 'video' && hasActiveRule && (
                <LinkRow
                    icon={PictureInPictureIcon}
                    title={t('blocking.pictureInPicture.title')}
                    description={t('blocking.pictureInPicture.description', { app: app.label })}
                    onPress={() => permissions.openPictureInPictureSettings(app.packageName)}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    mode: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
