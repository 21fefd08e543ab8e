import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageSourcePropType } from 'react-native';
import { RADIUS } from '../theme/metrics';

interface LauncherIconProps {
    /** Undefined keeps the space empty. */
    source: ImageSourcePropType | undefined;
}

export function LauncherIcon({ source }: LauncherIconProps): ReactElement {
    return <Image source={source} style={styles.icon} />;
}

const styles = StyleSheet.create({
    icon: { width: 38, height: 38, borderRadius: RADIUS.md },
});
