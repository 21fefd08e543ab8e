import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { getToneColors, type Tone } from '../theme/palette';
import { Typography } from './Typography';

interface NoticeBannerProps {
    icon: LucideIcon;
    message: string;
    /** A second line. */
    detail?: string;
    tone: Tone;
    onPress?: () => void;
    /** A button at the end of the banner. */
    trailing?: ReactNode;
    /** Buttons below the text. */
    children?: ReactNode;
}

export function NoticeBanner({
    icon: Icon,
    message,
    detail,
    tone,
    onPress,
    trailing,
    children,
}: NoticeBannerProps): ReactElement {
    const { color, tint } = getToneColors(useAppTheme().palette, tone);
    useAnnouncement(message);

    const content = (
        <View style={styles.content}>
            <Icon size={18} color={color} />
            <View style={styles.fill}>
                <Typography variant={onPress || detail ? 'captionStrong' : 'caption'}>{message}</Typography>
                {detail !== undefined && <Typography variant="caption">{detail}</Typography>}
            </View>
        </View>
    );

    return (
        <View style={[styles.banner, { backgroundColor: tint }]}>
            <View style={styles.row}>
                {onPress ? (
                    <TouchableRipple
                        role="button"
                        aria-label={message}
                        accessibilityHint={detail}
                        onPress={() => onPress()}
                        style={styles.fill}
                    >
                        {content}
                    </TouchableRipple>
                ) : (
                    <View style={styles.fill}>{content}</View>
                )}
                {trailing}
            </View>
            {children !== undefined && <View style={styles.buttons}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: RADIUS.md, overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -SPACING.sm },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    fill: { flex: 1 },
});
