import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

interface HeaderTitleProps {
    title: string;
    subtitle?: string;
}

export function HeaderTitle({ title, subtitle }: HeaderTitleProps): ReactElement {
    return (
        <View style={styles.container}>
            <Typography role="heading" variant="title">
                {title}
            </Typography>
            {subtitle !== undefined && (
                <Typography variant="caption" color="mutedText">
                    {subtitle}
                </Typography>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
});
