import { Children, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../theme/metrics';
import { Panel } from './Panel';

interface RowGroupProps {
    children: ReactNode;
}

/** Enough rows to fill a screen. A longer group adds the others in a background render, after its screen has opened. */
const INITIAL_ROW_COUNT = 12;

/** A bordered group with a divider between its rows. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
    // `toArray` drops the empty children of conditional rows.
    const rows = Children.toArray(children);
    const maxRowCount = useDeferredValue(Infinity, rows.length > INITIAL_ROW_COUNT ? INITIAL_ROW_COUNT : undefined);
    return (
        <Panel style={styles.group}>
            {Children.map(rows.slice(0, maxRowCount), (row, rowIndex) => (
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
