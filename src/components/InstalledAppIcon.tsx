import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { LauncherIcon } from './LauncherIcon';

interface InstalledAppIconProps {
    packageName: string;
}

/** Loads the icon when it is first rendered. */
export function InstalledAppIcon({ packageName }: InstalledAppIconProps): ReactElement {
    const { blocking } = useDependencies();
    const { data: uri } = useQuery({
        queryKey: ['appIcon', packageName],
        queryFn: () => blocking.getAppIcon(packageName),
        staleTime: 'static',
    });
    return <LauncherIcon source={uri ? { uri } : undefined} />;
}
