import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '../theme/metrics';
import { BACKDROP_COLOR } from '../theme/palette';
import { HeaderTitle } from './HeaderTitle';
import { ToolbarButton } from './ToolbarButton';

interface BottomSheetProps {
    title: string;
    subtitle: string;
    onClose: () => void;
    children: ReactNode;
}

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS };

/** Fills a transparent modal screen. Dragging the header down closes it. */
export function BottomSheet({ title, subtitle, onClose, children }: BottomSheetProps): ReactElement {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    const insets = useSafeAreaInsets();
    const windowHeight = useWindowDimensions().height;
    const offsetY = useSharedValue(windowHeight);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    useEffect(() => {
        offsetY.set(withTiming(0, SLIDE_TIMING));
    }, [offsetY]);

    const dragGesture = Gesture.Pan()
        .withTestId('sheet-drag')
        .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
        .onEnd(event => {
            if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
                offsetY.set(withTiming(windowHeight, SLIDE_TIMING));
                scheduleOnRN(onClose);
            } else {
                offsetY.set(withTiming(0, SLIDE_TIMING));
            }
        });

    return (
        <GestureHandlerRootView style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
            <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
            <Animated.View
                style={[styles.sheet, { backgroundColor: palette.background, borderColor: palette.border }, slideStyle]}
            >
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false}>
                        <View style={[styles.handle, { backgroundColor: palette.controlBorder }]} />
                        <View style={styles.header}>
                            <HeaderTitle title={title} subtitle={subtitle} />
                            <ToolbarButton icon={XIcon} label={t('common.close')} onPress={onClose} />
                        </View>
                    </View>
                </GestureDetector>
                <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                    {children}
                </ScrollView>
            </Animated.View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: BACKDROP_COLOR },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.lg,
        borderTopRightRadius: RADIUS.lg,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    handle: { alignSelf: 'center', width: 32, height: 4, marginTop: SPACING.sm, borderRadius: 2 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
