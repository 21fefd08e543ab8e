import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { FadeInView } from './FadeInView';
import { IconSquare } from './IconSquare';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface StatePanelProps {
    icon: LucideIcon;
    title: string;
    description: string;
    tone?: Tone;
    /** The buttons that lead out of this state. */
    children?: ReactNode;
}

/** An empty, error or offline state: what happened and what to do next. */
export function StatePanel({ icon, title, description, tone = 'accent', children }: StatePanelProps): ReactElement {
    useAnnouncement(`${title}\n${description}`);
    return (
        <FadeInView>
            <Panel style={styles.panel}>
                <IconSquare icon={icon} tone={tone} size={44} />
                <View style={styles.text}>
                    <Typography role="heading" variant="heading">
                        {title}
                    </Typography>
                    <Typography color="mutedText">{description}</Typography>
                </View>
                {children}
            </Panel>
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACING.lg, padding: 20 },
    text: { gap: SPACING.xs },
});
