import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { getToneColors, type Palette } from '../theme/palette';
import { playHapticTick } from '../utils/haptics';
import { Typography } from './Typography';

type Emphasis = 'primary' | 'secondary' | 'text' | 'danger';

interface ActionButtonProps {
    label: string;
    /** While a returned promise is pending, the button shows progress and ignores presses. */
    onPress: () => unknown;
    emphasis?: Emphasis;
    icon?: LucideIcon;
    disabled?: boolean;
    /** Shows progress for work that `onPress` does not return. */
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
}

const PRESSED_SCALE = 0.98;
const PRESS_DURATION_MS = 100;

function getButtonColors(palette: Palette, emphasis: Emphasis): { color: string; backgroundColor: string } {
    switch (emphasis) {
        case 'primary':
            return { color: palette.onAccent, backgroundColor: palette.accent };
        case 'secondary':
            return { color: palette.text, backgroundColor: getToneColors(palette, 'neutral').tint };
        case 'text':
            return { color: palette.accent, backgroundColor: 'transparent' };
        case 'danger':
            return { color: palette.danger, backgroundColor: getToneColors(palette, 'danger').tint };
    }
}

/** Built on Paper's ripple, because Paper's own button truncates its label at large font sizes. */
export function ActionButton({
    label,
    onPress,
    emphasis = 'primary',
    icon: Icon,
    disabled = false,
    isLoading = false,
    style,
}: ActionButtonProps): ReactElement {
    const { color, backgroundColor } = getButtonColors(useAppTheme().palette, emphasis);
    const [isPending, setIsPending] = useState(false);
    const [scale] = useState(() => new Animated.Value(1));
    const scaleStyle = { transform: [{ scale }] };
    const isBusy = isLoading || isPending;

    function animateScale(toValue: number): void {
        Animated.timing(scale, { toValue, duration: PRESS_DURATION_MS, useNativeDriver: true }).start();
    }

    function handlePress(): void {
        playHapticTick();
        const result = onPress();
        if (result instanceof Promise) {
            setIsPending(true);
            void result.finally(() => setIsPending(false));
        }
    }

    return (
        <Animated.View style={[styles.button, { backgroundColor }, disabled && styles.disabled, scaleStyle, style]}>
            <TouchableRipple
                role="button"
                aria-label={label}
                aria-busy={isBusy}
                disabled={disabled || isBusy}
                onPress={handlePress}
                onPressIn={() => animateScale(PRESSED_SCALE)}
                onPressOut={() => animateScale(1)}
            >
                <View style={styles.content}>
                    {isBusy ? <ActivityIndicator size={18} color={color} /> : Icon && <Icon size={18} color={color} />}
                    <Typography variant="button" style={[styles.label, { color }]}>
                        {label}
                    </Typography>
                </View>
            </TouchableRipple>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: RADIUS.md, overflow: 'hidden' },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    disabled: { opacity: DISABLED_OPACITY },
});
