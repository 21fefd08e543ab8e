import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { getPageSection } from './pageStatus';
import type { Browser } from './useBrowser';

/** Tells the core which section's time to count, for as long as the calling screen has focus. */
export function useVisibleSection({ service, state }: Browser, isClosed: boolean): void {
    const { blocking, serviceOrigins } = useDependencies();
    const isFocused = useIsFocused();
    const section = isClosed ? 'none' : getPageSection(state, service, serviceOrigins[service]);

    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        blocking.setVisibleSection(section);
        return () => blocking.setVisibleSection('none');
    }, [blocking, section, isFocused]);
}
