import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { RuleChange, StackScreenProps } from '../../constants/routes';
import { useDependencies } from '../../context/DependenciesContext';
import { useStoreControls } from '../../context/StoreContext';
import { useAppSelector, useChangeSettings } from '../../storage/hooks';
import { bypassSettingsLock } from '../../storage/lock/lockGuard';
import { setDisclosureAcceptedAt } from '../../storage/permissionState';
import { createFinishSetupAction, isBackAction } from '../../utils/navigationActions';
import { useAppStateEffect } from '../useAppStateEffect';
import { useRefreshPermissions } from '../useRefreshPermissions';
import { useSyncRules } from './useSyncRules';

interface Disclosure {
    /** Stores the consent and the rule on disk, and only then opens system settings: the user may never return. */
    acceptDisclosure: () => Promise<void>;
    /** How often the user has returned from system settings with the service still off. */
    failedReturnCount: number;
}

/** The first step of the setup. Back restores the previous rule until the service is on; then the next step opens. */
export function useDisclosure({ route, navigation }: StackScreenProps<'Disclosure'>): Disclosure {
    const { ruleChange, handoffApp } = route.params;
    const { permissions } = useDependencies();
    const { flushWrites } = useStoreControls();
    const dispatch = useDispatch();
    const changeSettings = useChangeSettings();
    const syncRules = useSyncRules();
    const refreshPermissions = useRefreshPermissions();
    const { accessibilityEnabled, usageAccess } = useAppSelector(state => state.permissionState);
    const [isAccepted, setIsAccepted] = useState(false);
    const [failedReturnCount, setFailedReturnCount] = useState(0);
    const revertibleChangeRef = useRef<RuleChange>(undefined);

    async function acceptDisclosure(): Promise<void> {
        if (ruleChange && !(await changeSettings(ruleChange.applyAction))) {
            return;
        }
        revertibleChangeRef.current = ruleChange;
        dispatch(setDisclosureAcceptedAt(new Date().toISOString()));
        const [isSynced] = await Promise.all([syncRules(), flushWrites()]);
        if (isSynced && navigation.isFocused()) {
            setIsAccepted(true);
            if (!accessibilityEnabled) {
                permissions.openAccessibilitySettings();
            }
        }
    }

    useEffect(
        () =>
            navigation.addListener('beforeRemove', event => {
                if (revertibleChangeRef.current && isBackAction(event.data.action)) {
                    dispatch(bypassSettingsLock(revertibleChangeRef.current.revertAction));
                }
            }),
        [navigation, dispatch],
    );

    const openNextStep = useEffectEvent(() => {
        revertibleChangeRef.current = undefined;
        if (usageAccess) {
            navigation.dispatch(createFinishSetupAction(handoffApp));
        } else {
            navigation.replace('UsageAccess', { handoffApp });
        }
    });
    useEffect(() => {
        if (isAccepted && accessibilityEnabled) {
            openNextStep();
        }
    }, [isAccepted, accessibilityEnabled]);

    useAppStateEffect('active', async () => {
        if (isAccepted && !(await refreshPermissions())?.accessibilityEnabled) {
            setFailedReturnCount(count => count + 1);
        }
    });

    return { acceptDisclosure, failedReturnCount };
}
