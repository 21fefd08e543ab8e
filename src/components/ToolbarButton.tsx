import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Palette } from '../theme/palette';

interface ToolbarButtonProps {
    icon: LucideIcon;
    /** Read by screen readers. */
    label: string;
    onPress: () => void;
    color?: keyof Palette;
    disabled?: boolean;
}

export function ToolbarButton({
    icon: Icon,
    label,
    onPress,
    color = 'text',
    disabled,
}: ToolbarButtonProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <IconButton
            icon={() => <Icon size={21} color={palette[color]} />}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.button, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
    disabled: { opacity: DISABLED_OPACITY },
});
