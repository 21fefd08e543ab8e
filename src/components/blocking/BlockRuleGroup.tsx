import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { BlockRule, InstalledApp } from '../../native/NativeBlocking';
import { setBlockRule } from '../../storage/blockRules';
import { useAppSelector } from '../../storage/hooks';
import { SPACING } from '../../theme/metrics';
import {
    BLOCK_MODES,
    createDefaultRule,
    getServiceState,
    isRuleActive,
    isSwitchingOn,
    LIMIT_MINUTES,
} from '../../utils/blockRule';
import { convertToMinutes, formatMinutes } from '../../utils/usageTime';
import { InfoRow } from '../InfoRow';
import { InstalledAppIcon } from '../InstalledAppIcon';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { StatusBadge } from '../StatusBadge';
import { SwitchRow } from '../SwitchRow';
import { Typography } from '../Typography';
import { LimitField } from './LimitField';

interface BlockRuleGroupProps {
    app: InstalledApp;
    /** Undefined while the usage is unknown. */
    usedTodayMs: number | undefined;
}

export function BlockRuleGroup({ app, usedTodayMs }: BlockRuleGroupProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const permissionState = useAppSelector(state => state.permissionState);
    const rule = useAppSelector(state => state.blockRules.byPackageName[app.packageName]) ?? createDefaultRule(app);
    const limitMinutes = rule.limitMinutes ?? LIMIT_MINUTES.initial;
    const isPaused = getServiceState(permissionState) !== 'running';

    function changeRule(change: Partial<BlockRule>): void {
        const requestedRule = { ...rule, ...change };
        const isPermitted = permissionState.accessibilityEnabled && permissionState.disclosureAcceptedAt !== null;
        if (isSwitchingOn(rule, requestedRule) && !isPermitted) {
            navigation.navigate('Disclosure', { requestedRule });
        } else {
            dispatch(setBlockRule(requestedRule));
        }
    }

    return (
        <RowGroup>
            <InfoRow
                leading={<InstalledAppIcon packageName={app.packageName} />}
                title={app.label}
                description={
                    usedTodayMs === undefined
                        ? undefined
                        : t('blocking.usedToday', { duration: formatMinutes(convertToMinutes(usedTodayMs), t) })
                }
                trailing={
                    isRuleActive(rule) && (
                        <StatusBadge
                            label={t(isPaused ? 'blocking.paused' : 'blocking.active')}
                            tone={isPaused ? 'warning' : 'success'}
                        />
                    )
                }
            />
            <View style={styles.mode}>
                <Typography variant="label">{t('blocking.modeTitle')}</Typography>
                <SegmentedControl
                    label={t('blocking.modeLabel', { app: app.label })}
                    values={BLOCK_MODES}
                    selectedValue={rule.mode}
                    getLabel={mode => t(`blocking.modes.${mode}`)}
                    onSelect={mode => changeRule(mode === 'limit' ? { mode, limitMinutes } : { mode })}
                />
                {rule.mode === 'limit' && (
                    <LimitField
                        limitMinutes={limitMinutes}
                        onChange={minutes => changeRule({ limitMinutes: minutes })}
                    />
                )}
            </View>
            <SwitchRow
                title={t('blocking.handoff.title')}
                description={t(`blocking.handoff.descriptions.${rule.mode}`, { app: app.label })}
                value={rule.handoff}
                onValueChange={handoff => changeRule({ handoff })}
            />
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    mode: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
