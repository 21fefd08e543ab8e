import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Typography } from './Typography';

interface SectionProps {
    title: string;
    footnote?: string;
    children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
    return (
        <View style={styles.section}>
            <Typography role="heading" variant="overline" color="mutedText" style={styles.inset}>
                {title}
            </Typography>
            {children}
            {footnote !== undefined && (
                <Typography variant="caption" color="mutedText" style={styles.inset}>
                    {footnote}
                </Typography>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm, marginTop: SPACING.sm },
    inset: { marginHorizontal: SPACING.xs },
});
