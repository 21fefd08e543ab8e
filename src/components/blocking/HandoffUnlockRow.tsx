import type { ReactElement, ReactNode } from 'react';
import type { Service } from '../../filters/settings';
import { useAppStatus } from '../../hooks/blocking/useAppStatus';
import { useInstalledApps } from '../../hooks/blocking/useInstalledApps';
import type { InstalledApp } from '../../native/NativeBlocking';
import { RowGroup } from '../RowGroup';
import { TimedUnlockRow } from './TimedUnlockRow';

interface HandoffUnlockRowProps {
    service: Service;
}

function AppUnlockGroup({ app }: { app: InstalledApp }): ReactElement | null {
    const status = useAppStatus(app.packageName);
    if (status?.restriction?.reason !== 'handoff') {
        return null;
    }
    return (
        <RowGroup>
            <TimedUnlockRow app={app} durationMs={status.exemptionDurationMs} />
        </RowGroup>
    );
}

/** Offers the timed unlock for each app of `service` whose only restriction is the handoff. */
export function HandoffUnlockRow({ service }: HandoffUnlockRowProps): ReactNode {
    const apps = useInstalledApps().data ?? [];
    return apps.filter(app => app.service === service).map(app => <AppUnlockGroup key={app.packageName} app={app} />);
}
