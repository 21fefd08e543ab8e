import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';

export interface Topic {
    /** Relative to `disclosure` in the translations. */
    textKey: 'received' | 'notReceived' | 'stored' | `usageAccess.${'blocking' | 'insights' | 'privacy'}`;
    icon: LucideIcon;
}

interface TopicGroupProps {
    topics: Topic[];
}

/** The rows that explain a permission. */
export function TopicGroup({ topics }: TopicGroupProps): ReactElement {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {topics.map(({ textKey, icon }) => (
                <InfoRow
                    key={textKey}
                    icon={icon}
                    tone="accent"
                    title={t(`disclosure.${textKey}.title`)}
                    description={t(`disclosure.${textKey}.description`)}
                />
            ))}
        </RowGroup>
    );
}
