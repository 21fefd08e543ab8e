import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Typography } from './Typography';

interface RowActionsProps {
    caption?: string;
    children: ReactNode;
}

/** Buttons that belong to the row above. They align to its end, and wrap when space is short. */
export function RowActions({ caption, children }: RowActionsProps): ReactElement {
    return (
        <View style={styles.actions}>
            {caption !== undefined && (
                <Typography variant="captionStrong" style={styles.caption}>
                    {caption}
                </Typography>
            )}
            <View style={styles.buttons}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    caption: { textAlign: 'right' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
