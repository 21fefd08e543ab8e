import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { buildInjectedScript } from '../../filters/injectedScript';
import type { SingleVideo } from '../../filters/links/singleVideo';
import type { Service } from '../../filters/settings';
import { selectFilterRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { usePageSwitches } from './usePageSwitches';

/** `singleVideo` is absent in a tab. */
export function useInjectedScript(service: Service, singleVideo: SingleVideo | undefined): string {
    const { t } = useTranslation();
    const origin = useDependencies().serviceOrigins[service];
    const switches = usePageSwitches(service);
    const rules = useAppSelector(state => selectFilterRules(state, service));
    const isSingleVideoViewer = singleVideo !== undefined;
    const allowedVideoId = singleVideo?.videoId ?? null;

    return useMemo(() => {
        const text = t('page', { returnObjects: true });
        return buildInjectedScript({ service, origin, switches, rules, text, isSingleVideoViewer, allowedVideoId });
    }, [service, origin, switches, rules, t, isSingleVideoViewer, allowedVideoId]);
}
