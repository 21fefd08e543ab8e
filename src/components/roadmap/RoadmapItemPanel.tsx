import CheckIcon from 'lucide-react-native/icons/check';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { RoadmapItem } from '../../api/roadmap';
import { useAppTheme } from '../../context/AppThemeContext';
import { DISABLED_OPACITY, RADIUS, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Panel } from '../Panel';
import { StatusBadge } from '../StatusBadge';
import { Typography } from '../Typography';

interface RoadmapItemPanelProps {
    item: RoadmapItem;
    isReadOnly: boolean;
    onToggleVote: () => void;
}

const STATUS_TONES: Record<RoadmapItem['status'], Tone> = {
    planned: 'neutral',
    in_progress: 'accent',
    done: 'success',
};

export function RoadmapItemPanel({ item, isReadOnly, onToggleVote }: RoadmapItemPanelProps): ReactElement {
    const { t, i18n } = useTranslation();
    const { palette } = useAppTheme();
    const VoteIcon = item.hasVoted ? CheckIcon : ChevronUpIcon;
    const voteColor = item.hasVoted ? 'onAccent' : 'text';
    const backgroundColor = item.hasVoted ? palette.accent : palette.raisedSurface;

    return (
        <Panel style={styles.panel}>
            <View style={styles.text}>
                <StatusBadge label={t(`roadmap.statuses.${item.status}`)} tone={STATUS_TONES[item.status]} />
                <Typography variant="button" style={styles.title}>
                    {item.title}
                </Typography>
                <Typography variant="caption" color="mutedText">
                    {item.description}
                </Typography>
            </View>
            <TouchableRipple
                role="checkbox"
                aria-checked={item.hasVoted}
                aria-label={t('roadmap.voteLabel', { title: item.title, count: item.voteCount })}
                disabled={isReadOnly}
                onPress={onToggleVote}
                style={[styles.voteButton, { backgroundColor }, isReadOnly && styles.disabled]}
            >
                <View style={styles.voteContent}>
                    <VoteIcon size={18} color={palette[voteColor]} />
                    <Typography variant="captionStrong" color={voteColor} isNumeric>
                        {item.voteCount.toLocaleString(i18n.language)}
                    </Typography>
                </View>
            </TouchableRipple>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1, gap: 2 },
    title: { marginTop: SPACING.xs },
    voteButton: { borderRadius: RADIUS.md, overflow: 'hidden' },
    voteContent: { alignItems: 'center', minWidth: 56, padding: 10 },
    disabled: { opacity: DISABLED_OPACITY },
});
