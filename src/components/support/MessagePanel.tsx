import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import type { ApiSchemas } from '../../api/client';
import { useAppTheme } from '../../context/AppThemeContext';
import { SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palette';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Panel } from '../Panel';
import { Typography } from '../Typography';

interface MessagePanelProps {
    message: ApiSchemas['SupportMessage'];
    onLayout: ViewProps['onLayout'];
}

export function MessagePanel({ message, onLayout }: MessagePanelProps): ReactElement {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormat();
    const { tint } = getToneColors(useAppTheme().palette, 'accent');

    return (
        <Panel
            onLayout={onLayout}
            style={[styles.panel, message.fromStaff ? styles.staff : [styles.member, { backgroundColor: tint }]]}
        >
            <Typography variant="caption" color="mutedText">
                {t(message.fromStaff ? 'support.fromStaff' : 'support.fromMember', {
                    time: formatDateTime(message.createdAt),
                })}
            </Typography>
            <Typography selectable>{message.body}</Typography>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACING.xs },
    staff: { marginRight: SPACING.xl },
    member: { marginLeft: SPACING.xl },
});
