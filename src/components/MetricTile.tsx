import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface MetricTileProps {
    label: string;
    value: string;
}

/** Takes an equal share of the row that holds it. */
export function MetricTile({ label, value }: MetricTileProps): ReactElement {
    return (
        <Panel accessible style={styles.tile}>
            <Typography variant="overline" color="mutedText">
                {label}
            </Typography>
            <Typography variant="title" isNumeric>
                {value}
            </Typography>
        </Panel>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, gap: SPACING.xs },
});
