import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageSourcePropType } from 'react-native';
import { RADIUS } from '../theme/metrics';

interface LauncherIconProps {
    /** Undefined keeps the space empty. */
    source: ImageSourcePropType | undefined;
}

export const LAUNCHER_ICON_SIZE = 38;

export function LauncherIcon({ source }: LauncherIconProps): ReactElement {
    return <Image source={source} style={styles.icon} />;
}

const styles = StyleSheet.create({
    icon: { width: LAUNCHER_ICON_SIZE, height: LAUNCHER_ICON_SIZE, borderRadius: RADIUS.md },
});
