import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { START_PAGES, type StartPage } from '../../constants/startPages';
import type { Service } from '../../filters/settings';
import { useAppSelector } from '../../storage/hooks';
import { setStartPage } from '../../storage/startPages';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';

interface StartPageSectionProps {
    service: Service;
}

export function StartPageSection({ service }: StartPageSectionProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const selectedPage = useAppSelector(state => state.startPages[service]);

    return (
        <Section
            title={t('filters.startPage.title')}
            footnote={t('filters.startPage.footnote', { site: t(`common.sites.${service}`) })}
        >
            <SegmentedControl<StartPage>
                label={t('filters.startPage.title')}
                values={START_PAGES[service]}
                selectedValue={selectedPage}
                getLabel={startPage => t(`filters.startPage.pages.${startPage}`)}
                onSelect={startPage => dispatch(setStartPage({ service, startPage }))}
            />
        </Section>
    );
}
