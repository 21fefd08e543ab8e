import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { RowGroup } from '../../src/components/RowGroup';
import { AppThemeProvider } from '../../src/context/AppThemeContext';
import { DependenciesContext } from '../../src/context/DependenciesContext';
import { DEFAULT_APPEARANCE } from '../../src/storage/appearance';

/** Returns the number of rows in the first commit. */
function renderGroup(rowCount) {
    const Row = jest.fn(() => <Text>Row</Text>);
    let firstCommitRowCount;

    function Group() {
        useLayoutEffect(() => {
            firstCommitRowCount = Row.mock.calls.length;
        }, []);
        return (
            <RowGroup>
                {Array.from({ length: rowCount }, (_, rowIndex) => (
                    <Row key={rowIndex} />
                ))}
            </RowGroup>
        );
    }

    render(
        <DependenciesContext value={new FakeDevice().dependencies}>
            <AppThemeProvider {...DEFAULT_APPEARANCE}>
                <Group />
            </AppThemeProvider>
        </DependenciesContext>,
    );
    return firstCommitRowCount;
}

test('a long group first commits one screen of rows', () => {
    expect(renderGroup(50)).toBe(12);
});

test('a long group then shows all of its rows', () => {
    renderGroup(50);

    expect(screen.getAllByText('Row')).toHaveLength(50);
});
