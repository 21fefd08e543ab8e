import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { TRANSITION_DURATION_MS } from '../theme/metrics';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
    const [opacity] = useState(() => new Animated.Value(0));

    useEffect(() => {
        Animated.timing(opacity, { toValue: 1, duration: TRANSITION_DURATION_MS, useNativeDriver: true }).start();
    }, [opacity]);

    return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
