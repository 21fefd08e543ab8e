import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { buildInjectedScript } from '../../filters/injectedScript';
import type { Service } from '../../filters/settings';
import { useAppSelector } from '../../storage/hooks';
import { selectFilterRules, selectFilterSwitches } from '../../storage/filterSelectors';

export function useInjectedScript(service: Service, allowedVideoId: string | null): string {
    const { t } = useTranslation();
    const origin = useDependencies().serviceOrigins[service];
    const switches = useAppSelector(state => selectFilterSwitches(state, service));
    const rules = useAppSelector(state => selectFilterRules(state, service));

    return useMemo(() => {
        const text = t('page', { returnObjects: true });
        const isSingleVideoViewer = allowedVideoId !== null;
        return buildInjectedScript({ service, origin, switches, rules, text, isSingleVideoViewer, allowedVideoId });
    }, [service, origin, switches, rules, t, allowedVideoId]);
}
