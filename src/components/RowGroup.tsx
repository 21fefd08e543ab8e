import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../theme/metrics';
import { Panel } from './Panel';

interface RowGroupProps {
    children: ReactNode;
}

/** A bordered group with a divider between its rows. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
    // `toArray` drops the empty children of conditional rows.
    const rows = Children.toArray(children);
    return (
        <Panel style={styles.group}>
            {Children.map(rows, (row, rowIndex) => (
                <>
                    {rowIndex > 0 && <Divider style={styles.divider} />}
                    {row}
                </>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    group: { gap: 0, padding: 0, overflow: 'hidden' },
    divider: { marginLeft: SPACING.lg },
});
