import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS } from '../theme/metrics';
import { playHapticTick } from '../utils/haptics';
import { InfoRow, type InfoRowProps } from './InfoRow';

interface CheckboxRowProps extends Omit<InfoRowProps, 'trailing'> {
    isChecked: boolean;
    onToggle: () => void;
}

/** Draws its own box, because Paper's checkbox needs an icon font. */
export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
    const { palette } = useAppTheme();
    const boxStyle = isChecked
        ? { backgroundColor: palette.accent, borderColor: palette.accent }
        : { borderColor: palette.controlBorder };

    function toggleValue(): void {
        playHapticTick();
        onToggle();
    }

    return (
        <TouchableRipple
            role="checkbox"
            aria-label={rowProps.title}
            aria-checked={isChecked}
            accessibilityHint={rowProps.description}
            onPress={toggleValue}
        >
            <InfoRow
                {...rowProps}
                trailing={
                    <View style={[styles.box, boxStyle]}>
                        {isChecked && <CheckIcon size={16} strokeWidth={3} color={palette.onAccent} />}
                    </View>
                }
            />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 22,
        height: 22,
        borderRadius: RADIUS.sm,
        borderWidth: 2,
    },
});
