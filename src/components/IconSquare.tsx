import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS } from '../theme/metrics';
import { getToneColors, type Tone } from '../theme/palette';

interface IconSquareProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: number;
}

export function IconSquare({ icon: Icon, tone = 'neutral', size = 34 }: IconSquareProps): ReactElement {
    const { color, tint } = getToneColors(useAppTheme().palette, tone);
    return (
        <View style={[styles.square, { width: size, height: size, backgroundColor: tint }]}>
            <Icon size={Math.round(size * 0.53)} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    square: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
