import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RoadmapItem } from '../../api/roadmap';
import { SPACING } from '../../theme/metrics';
import { StatePanel } from '../StatePanel';
import { useRefreshControl } from '../useRefreshControl';
import { RoadmapItemPanel } from './RoadmapItemPanel';

interface RoadmapListProps {
    items: RoadmapItem[];
    isReadOnly: boolean;
    onToggleVote: (item: RoadmapItem) => void;
    onRefresh: () => Promise<unknown>;
}

/** In screen heights. A vote renders every mounted item again, so this is below the default of 21. */
const WINDOW_SIZE = 5;

export function RoadmapList({ items, isReadOnly, onToggleVote, onRefresh }: RoadmapListProps): ReactElement {
    const { t } = useTranslation();
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <View style={styles.container}>
            <FlatList
                data={items}
                keyExtractor={item => item.id}
                renderItem={({ item }) => (
                    <View style={styles.cell}>
                        <RoadmapItemPanel item={item} isReadOnly={isReadOnly} onToggleVote={() => onToggleVote(item)} />
                    </View>
                )}
                ListEmptyComponent={
                    <StatePanel
                        icon={MapIcon}
                        title={t('roadmap.empty.title')}
                        description={t('roadmap.empty.description')}
                    />
                }
                windowSize={WINDOW_SIZE}
                refreshControl={refreshControl}
                contentContainerStyle={styles.content}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // Extends over the page margin, so that the scroll bar is at the edge of the screen.
    container: { flex: 1, marginHorizontal: -SPACING.lg },
    content: { paddingHorizontal: SPACING.lg },
    cell: { paddingBottom: SPACING.lg },
});
