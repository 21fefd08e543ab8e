import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/metrics';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
    const opacity = useSharedValue(0);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
    }, [opacity]);

    return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}
