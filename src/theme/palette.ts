import type { UsageReport } from '../native/NativeUsage';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];

export type ColorScheme = Exclude<ThemeMode, 'system'>;

export const ACCENT_IDS = ['blue', 'violet', 'teal', 'green', 'amber', 'pink'] as const;

export type AccentId = (typeof ACCENT_IDS)[number];

/** Every value is `#RRGGBB`. */
export interface Palette {
    background: string;
    surface: string;
    raisedSurface: string;
    border: string;
    /** Outlines fields and switches, which need more contrast than `border`. */
    controlBorder: string;
    text: string;
    mutedText: string;
    accent: string;
    onAccent: string;
    success: string;
    warning: string;
    danger: string;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const BASE_PALETTES: Record<ColorScheme, Omit<Palette, 'accent'>> = {
    light: {
        background: '#F5F6F8',
        surface: '#FFFFFF',
        raisedSurface: '#EDEFF3',
        border: '#DDE0E6',
        controlBorder: '#868C97',
        text: '#121418',
        mutedText: '#585E68',
        onAccent: '#FFFFFF',
        success: '#176F42',
        warning: '#855400',
        danger: '#B8252C',
    },
    dark: {
        background: '#0C0D10',
        surface: '#15161A',
        raisedSurface: '#1E2025',
        border: '#2A2D34',
        controlBorder: '#676D78',
        text: '#EDEEF1',
        mutedText: '#9A9FA9',
        onAccent: '#0C0D10',
        success: '#4CB87F',
        warning: '#E3A63E',
        danger: '#F37377',
    },
};

const ACCENT_COLORS: Record<AccentId, Record<ColorScheme, string>> = {
    blue: { light: '#1F5BD8', dark: '#5B97F7' },
    violet: { light: '#6248CC', dark: '#A090F5' },
    teal: { light: '#096C63', dark: '#35B8A8' },
    green: { light: '#2C6E1F', dark: '#6DBB5A' },
    amber: { light: '#8C5200', dark: '#E8A940' },
    pink: { light: '#B22A5E', dark: '#EE7BA0' },
};

interface ChartColors {
    /** For the most used apps. Every further app has the colour `otherApps`. */
    topApps: string[];
    otherApps: string;
    sections: Record<keyof UsageReport['sections'], string>;
}

/** Adjacent series differ in lightness, so that stacked segments stay distinct. Plainfeed's sections share a hue. */
export const CHART_COLORS: Record<ColorScheme, ChartColors> = {
    light: {
        topApps: ['#B8326B', '#D47F0E', '#0B7A6F', '#A273E0'],
        otherApps: '#6F7580',
        sections: { messages: '#14337F', photo: '#2F6BE6', video: '#4C9BD9', unclassified: '#4E6188' },
    },
    dark: {
        topApps: ['#E0628D', '#F0B95C', '#2BA898', '#BFA0F5'],
        otherApps: '#7D838E',
        sections: { messages: '#C2DAFF', photo: '#6BA6F8', video: '#3565D0', unclassified: '#8293B5' },
    },
};

export const BACKDROP_COLOR = '#00000099';

/** 10% opacity. */
const TINT_ALPHA_HEX = '1A';

export function createPalette(colorScheme: ColorScheme, accentId: AccentId): Palette {
    return { ...BASE_PALETTES[colorScheme], accent: ACCENT_COLORS[accentId][colorScheme] };
}

export function getToneColors(palette: Palette, tone: Tone): { color: string; tint: string } {
    const color = tone === 'neutral' ? palette.mutedText : palette[tone];
    return { color, tint: color + TINT_ALPHA_HEX };
}
