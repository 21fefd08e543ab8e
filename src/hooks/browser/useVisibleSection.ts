import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { VisibleSection } from '../../native/NativeBlocking';

/** Tells the core which section's time to count, for as long as the calling screen has focus. */
export function useVisibleSection(section: VisibleSection): void {
    const { blocking } = useDependencies();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        blocking.setVisibleSection(section);
        return () => blocking.setVisibleSection('none');
    }, [blocking, section, isFocused]);
}
