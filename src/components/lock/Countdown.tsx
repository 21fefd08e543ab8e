import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../utils/dates';
import { Typography } from '../Typography';

interface CountdownProps {
    remainingMs: number;
}

export function Countdown({ remainingMs }: CountdownProps): ReactElement {
    return (
        <Typography role="timer" variant="display" isNumeric style={styles.countdown}>
            {formatCountdown(remainingMs)}
        </Typography>
    );
}

const styles = StyleSheet.create({
    countdown: { textAlign: 'center' },
});
