import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';
import { BACKDROP_COLOR, getToneColors, type ColorScheme, type Palette } from './palette';
import { FONT_FAMILY } from './typography';

/** Sets every colour that the app's Paper components read, because Paper's default theme is a light one. */
export function createPaperTheme(colorScheme: ColorScheme, palette: Palette): MD3Theme {
    return {
        ...PaperDefaultTheme,
        dark: colorScheme === 'dark',
        fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
        colors: {
            ...PaperDefaultTheme.colors,
            primary: palette.accent,
            onPrimary: palette.onAccent,
            background: palette.background,
            surface: palette.surface,
            onSurface: palette.text,
            surfaceVariant: palette.raisedSurface,
            onSurfaceVariant: palette.mutedText,
            // 12% and 38% opaque, as in Material Design.
            surfaceDisabled: `${palette.text}1F`,
            onSurfaceDisabled: `${palette.text}61`,
            outline: palette.controlBorder,
            outlineVariant: palette.border,
            error: palette.danger,
            inverseSurface: palette.text,
            inverseOnSurface: palette.background,
            backdrop: BACKDROP_COLOR,
            // The time picker's selected field, AM/PM switch and dialog.
            primaryContainer: getToneColors(palette, 'accent').tint,
            onPrimaryContainer: palette.accent,
            tertiaryContainer: palette.accent,
            onTertiaryContainer: palette.onAccent,
            elevation: { ...PaperDefaultTheme.colors.elevation, level3: palette.surface },
        },
    };
}

export function createNavigationTheme(colorScheme: ColorScheme, palette: Palette): NavigationTheme {
    return {
        dark: colorScheme === 'dark',
        fonts: DefaultTheme.fonts,
        colors: {
            primary: palette.accent,
            background: palette.background,
            card: palette.surface,
            text: palette.text,
            border: palette.border,
            notification: palette.danger,
        },
    };
}
