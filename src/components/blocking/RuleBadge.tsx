import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuleState } from '../../hooks/blocking/useRuleState';
import type { Tone } from '../../theme/palette';
import { StatusBadge } from '../StatusBadge';

interface RuleBadgeProps {
    ruleState: RuleState;
}

const RULE_TONES: Record<RuleState, Tone> = {
    active: 'success',
    blocked: 'success',
    handoff: 'accent',
    unlocked: 'neutral',
    partial: 'warning',
    paused: 'warning',
    appsPaused: 'warning',
};

export function RuleBadge({ ruleState }: RuleBadgeProps): ReactElement {
    const { t } = useTranslation();
    return <StatusBadge label={t(`blocking.badges.${ruleState}`)} tone={RULE_TONES[ruleState]} />;
}
