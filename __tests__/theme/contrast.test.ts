import { ACCENT_IDS, createPalette, getToneColors } from '../../src/theme/palette';

const WCAG_AA_RATIO = 4.5;
const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'];
const THEMES = ['light', 'dark'].flatMap(colorScheme => ACCENT_IDS.map(accentId => [colorScheme, accentId]));

function parseColor(hex) {
    return hex.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
}

function blendTint(tintHex, backgroundHex) {
    const tint = parseColor(tintHex);
    const alpha = tint[3];
    return parseColor(backgroundHex).map((channel, channelIndex) => channel * (1 - alpha) + tint[channelIndex] * alpha);
}

function getLuminance(color) {
    const [red, green, blue] = color.map(channel =>
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textHex, background) {
    const luminances = [getLuminance(parseColor(textHex)), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEMES)('the %s theme with the %s accent', (colorScheme, accentId) => {
    const palette = createPalette(colorScheme, accentId);

    test('every text colour meets WCAG AA on every surface and tint', () => {
        const toneColors = TONES.map(tone => getToneColors(palette, tone));
        const backgrounds = [
            ...[palette.background, palette.surface, palette.raisedSurface].map(parseColor),
            ...toneColors.flatMap(({ tint }) => [
                blendTint(tint, palette.background),
                blendTint(tint, palette.surface),
            ]),
        ];
        const textColors = [palette.text, ...toneColors.map(({ color }) => color)];

        const failingColors = textColors.filter(color =>
            backgrounds.some(background => getContrastRatio(color, background) < WCAG_AA_RATIO),
        );

        expect(failingColors).toEqual([]);
    });

    test('text on the accent meets WCAG AA', () => {
        expect(getContrastRatio(palette.onAccent, parseColor(palette.accent))).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    });
});
