import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import { useGroupRuleSummary } from '../../hooks/blocking/useGroupRuleSummary';
import { useRuleChanges } from '../../hooks/blocking/useRuleChanges';
import type { GroupRule } from '../../native/NativeBlocking';
import { SPACING } from '../../theme/metrics';
import { playHapticTick } from '../../utils/haptics';
import { LinkRow } from '../LinkRow';
import { SwitchIndicator } from '../SwitchRow';
import { RuleBadge } from './RuleBadge';

interface GroupRuleRowProps {
    rule: GroupRule;
}

/** The text opens the rule's form, and the switch after the separator enables it. */
export function GroupRuleRow({ rule }: GroupRuleRowProps): ReactElement {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    const { navigate } = useNavigation();
    const { requestGroupRule } = useRuleChanges();
    const { description, ruleState } = useGroupRuleSummary(rule);

    function toggleRule(): void {
        playHapticTick();
        requestGroupRule({ ...rule, isEnabled: !rule.isEnabled });
    }

    return (
        <View style={styles.row}>
            <View style={styles.link}>
                <LinkRow
                    title={rule.label}
                    badge={ruleState && <RuleBadge ruleState={ruleState} />}
                    description={description}
                    accessibilityHint={ruleState ? `${t(`blocking.badges.${ruleState}`)}\n${description}` : description}
                    onPress={() => navigate('GroupRule', { ruleId: rule.id, conditionType: rule.condition.type })}
                />
            </View>
            <View style={[styles.separator, { backgroundColor: palette.border }]} />
            <TouchableRipple
                role="switch"
                aria-label={rule.label}
                aria-checked={rule.isEnabled}
                onPress={toggleRule}
                style={styles.switchTarget}
            >
                <SwitchIndicator value={rule.isEnabled} />
            </TouchableRipple>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    link: { flex: 1 },
    separator: { width: 1, marginVertical: SPACING.lg },
    switchTarget: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
