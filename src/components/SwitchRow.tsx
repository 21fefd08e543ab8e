import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY } from '../theme/metrics';
import { playHapticTick } from '../utils/haptics';
import { InfoRow, type InfoRowProps } from './InfoRow';

interface SwitchRowProps extends Omit<InfoRowProps, 'trailing'> {
    value: boolean;
    onValueChange: (value: boolean) => void;
    disabled?: boolean;
}

/** A switch inside a larger control. It takes no touches and no screen reader focus. */
export function SwitchIndicator({ value, disabled }: Pick<SwitchRowProps, 'value' | 'disabled'>): ReactElement {
    return (
        <View aria-hidden style={styles.indicator}>
            <Switch value={value} disabled={disabled} />
        </View>
    );
}

/** The whole row is the control. */
export function SwitchRow({ value, onValueChange, disabled = false, ...rowProps }: SwitchRowProps): ReactElement {
    function toggleValue(): void {
        playHapticTick();
        onValueChange(!value);
    }

    return (
        <TouchableRipple
            role="switch"
            aria-label={rowProps.title}
            aria-checked={value}
            accessibilityHint={rowProps.description}
            disabled={disabled}
            onPress={toggleValue}
            style={disabled && styles.disabled}
        >
            <InfoRow {...rowProps} trailing={<SwitchIndicator value={value} disabled={disabled} />} />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
    disabled: { opacity: DISABLED_OPACITY },
});
