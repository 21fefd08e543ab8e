import boldUrl from '../../android/app/src/main/res/font/inter_bold.ttf';
import mediumUrl from '../../android/app/src/main/res/font/inter_medium.ttf';
import regularUrl from '../../android/app/src/main/res/font/inter_regular.ttf';
import semiboldUrl from '../../android/app/src/main/res/font/inter_semibold.ttf';
import { FONT_FAMILY } from '../../src/theme/typography';

const URLS_BY_WEIGHT = { 400: regularUrl, 500: mediumUrl, 600: semiboldUrl, 700: boldUrl };

/** Loads the font files that the Android app ships. */
export async function loadFonts(): Promise<void> {
    const fonts = Object.entries(URLS_BY_WEIGHT).map(
        ([weight, url]) => new FontFace(FONT_FAMILY, `url("${url}")`, { weight }),
    );
    await Promise.all(fonts.map(async font => document.fonts.add(await font.load())));
}
