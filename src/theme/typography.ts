import type { TextStyle } from 'react-native';

export const FONT_FAMILY = 'Inter';

export const TEXT_VARIANTS = {
    display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
    title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
    heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
    body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
    label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
    button: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
    caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    small: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
    overline: { fontSize: 11, lineHeight: 15, fontWeight: '600', letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
