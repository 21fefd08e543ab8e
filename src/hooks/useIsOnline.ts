import { useEffect, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';

export function useIsOnline(): boolean {
    const { netInfo } = useDependencies();
    const [isOnline, setIsOnline] = useState(true);
    // `isConnected` is null while the state is unknown.
    useEffect(() => netInfo.addEventListener(state => setIsOnline(state.isConnected !== false)), [netInfo]);
    return isOnline;
}
