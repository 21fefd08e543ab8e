import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface MetricTileProps {
    label: string;
    value: string;
}

/** Two tiles share a row. In a wrapping row, a tile whose text needs more space takes a line of its own. */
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
    tile: { flexGrow: 1, minWidth: '45%', gap: SPACING.xs },
});
