import type { InstalledApp } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { useInstalledApps } from './useInstalledApps';

/** Returns the installed Instagram app, unless the user has closed the offer or ever set a rule for that app. */
export function useHandoffOfferApp(): InstalledApp | null {
    const app = useInstalledApps().data?.find(({ service }) => service === 'photo');
    return useAppSelector(({ onboarding, blockRules }) =>
        app && !onboarding.closedOffers.handoff && !blockRules.byPackageName[app.packageName] ? app : null,
    );
}
