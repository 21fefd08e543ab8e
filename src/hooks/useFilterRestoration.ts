import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { SERVICES, SETTING_KEYS } from '../filters/settings';
import { setFilterSwitch } from '../storage/filterSettings';
import { useAppSelector } from '../storage/hooks';
import { useIsAppActive } from './useIsAppActive';

/** Turns on each switch that was off temporarily, when its time has come. */
export function useFilterRestoration(): void {
    const { clock } = useDependencies();
    const dispatch = useDispatch();
    const restoreTimes = useAppSelector(state => state.filterSettings.restoreTimes);
    // A timer does not count the time that the phone sleeps, so it is set again on each return to the app.
    const isAppActive = useIsAppActive();

    useEffect(() => {
        const [earliest] = SERVICES.flatMap(service =>
            SETTING_KEYS.flatMap(settingKey => {
                const restoresAt = restoreTimes[service][settingKey];
                return restoresAt === undefined ? [] : [{ service, settingKey, restoresAt }];
            }),
        ).sort((first, second) => first.restoresAt - second.restoresAt);
        if (!earliest || !isAppActive) {
            return undefined;
        }
        const { service, settingKey, restoresAt } = earliest;
        const restoreSwitch = (): void => void dispatch(setFilterSwitch({ service, settingKey, isOn: true }));
        const remainingMs = restoresAt - clock.getMonotonicMs();
        if (remainingMs <= 0) {
            // Without a timer, so that no page loads first.
            restoreSwitch();
            return undefined;
        }
        const timer = setTimeout(restoreSwitch, remainingMs);
        return () => clearTimeout(timer);
    }, [clock, dispatch, restoreTimes, isAppActive]);
}
