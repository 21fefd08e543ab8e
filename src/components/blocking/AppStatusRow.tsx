import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSummary } from '../../hooks/blocking/useAppSummary';
import { useBlockRule } from '../../hooks/blocking/useBlockRule';
import { useRuleState } from '../../hooks/blocking/useRuleState';
import type { InstalledApp } from '../../native/NativeBlocking';
import { InfoRow } from '../InfoRow';
import { InstalledAppIcon } from '../InstalledAppIcon';
import { LinkRow } from '../LinkRow';
import { RuleBadge } from './RuleBadge';

interface AppStatusRowProps {
    app: InstalledApp;
    onPress?: () => void;
}

export function AppStatusRow({ app, onPress }: AppStatusRowProps): ReactElement {
    const { t } = useTranslation();
    const rule = useBlockRule(app);
    const ruleState = useRuleState(rule);
    const description = useAppSummary(rule);
    const rowProps = {
        leading: <InstalledAppIcon packageName={app.packageName} />,
        title: app.label,
        badge: ruleState && <RuleBadge ruleState={ruleState} />,
        description,
    };
    if (!onPress) {
        return <InfoRow {...rowProps} />;
    }
    const hintLines = [ruleState && t(`blocking.badges.${ruleState}`), description];
    return <LinkRow {...rowProps} accessibilityHint={hintLines.filter(Boolean).join('\n')} onPress={onPress} />;
}
