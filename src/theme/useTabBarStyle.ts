import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT_VARIANTS } from './typography';

const HEIGHT_WITHOUT_LABEL = 42;

/** A larger label does not fit a quarter of a 360 dp screen. */
export const MAX_TAB_FONT_SCALE = 1.7;

/** The navigator's default height is fixed, and would clip the labels at large font sizes. */
export function useTabBarStyle(): { height: number; elevation: number } {
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TAB_FONT_SCALE);
    const insets = useSafeAreaInsets();
    const height = HEIGHT_WITHOUT_LABEL + TEXT_VARIANTS.small.lineHeight * fontScale + insets.bottom;
    return useMemo(() => ({ height, elevation: 0 }), [height]);
}
