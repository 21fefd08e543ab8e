import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import type { Palette } from '../theme/palette';
import { FONT_FAMILY, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TypographyProps extends TextProps {
    variant?: TextVariant;
    color?: keyof Palette;
    /** Uses tabular numerals, so that figures align and keep their width. */
    isNumeric?: boolean;
}

export function Typography({
    variant = 'body',
    color = 'text',
    isNumeric = false,
    style,
    ...textProps
}: TypographyProps): ReactElement {
    const { palette } = useAppTheme();
    const { scale } = useWindowDimensions();
    return (
        <Text
            // After a change of the display size, a mounted text would keep its size in pixels.
            key={scale}
            {...textProps}
            style={[styles.text, TEXT_VARIANTS[variant], { color: palette[color] }, isNumeric && styles.numeric, style]}
        />
    );
}

const styles = StyleSheet.create({
    text: { fontFamily: FONT_FAMILY },
    numeric: { fontVariant: ['tabular-nums'] },
});
