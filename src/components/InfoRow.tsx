import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { IconSquare } from './IconSquare';
import { Typography } from './Typography';

export interface InfoRowProps {
    title: string;
    /** Follows the title, and wraps below it when space is short. */
    badge?: ReactNode;
    description?: string;
    icon?: LucideIcon;
    tone?: Tone;
    /** Replaces `icon`, for example with an app's own icon or an avatar. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** The layout of every row. `LinkRow` and `SwitchRow` make it interactive. */
export function InfoRow({ title, badge, description, icon, tone, leading, trailing }: InfoRowProps): ReactElement {
    return (
        <View style={styles.row}>
            {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    <Typography variant="label" style={styles.title}>
                        {title}
                    </Typography>
                    {badge}
                </View>
                {description !== undefined && (
                    <Typography variant="caption" color="mutedText">
                        {description}
                    </Typography>
                )}
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 56,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    text: { flex: 1, gap: 2 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
    title: { flexShrink: 1, maxWidth: '100%' },
});
