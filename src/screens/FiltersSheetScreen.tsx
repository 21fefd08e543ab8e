import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoffUnlockRow } from '../components/blocking/HandoffUnlockRow';
import { BottomSheet } from '../components/BottomSheet';
import { TabRestrictionBanner } from '../components/browser/TabRestrictionNotices';
import { FilterSwitchGroup } from '../components/filters/FilterSwitchGroup';
import { LinkRow } from '../components/LinkRow';
import { RowGroup } from '../components/RowGroup';
import type { StackScreenProps } from '../constants/routes';
import { useSharedText } from '../hooks/useSharedText';
import { useTabRestriction } from '../hooks/useTabRestriction';

export function FiltersSheetScreen({ route, navigation }: StackScreenProps<'FiltersSheet'>): ReactElement {
    const { t } = useTranslation();
    const { service } = route.params;
    const restriction = useTabRestriction(service);
    const { openCopiedLink } = useSharedText();

    function closeAndOpenCopiedLink(): void {
        navigation.goBack();
        void openCopiedLink();
    }

    return (
        <BottomSheet
            title={t('filters.sheetTitle', { site: t(`common.sites.${service}`) })}
            subtitle={t('filters.subtitle')}
            onClose={() => navigation.goBack()}
        >
            {restriction && <TabRestrictionBanner service={service} restriction={restriction} />}
            <FilterSwitchGroup service={service} />
            <RowGroup>
                <LinkRow icon={ClipboardPasteIcon} title={t('links.openCopied')} onPress={closeAndOpenCopiedLink} />
            </RowGroup>
            <HandoffUnlockRow service={service} />
        </BottomSheet>
    );
}
