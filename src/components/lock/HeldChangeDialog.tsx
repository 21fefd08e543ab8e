import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreControls, type HeldChange } from '../../context/StoreContext';
import { useAppStateEffect } from '../../hooks/useAppStateEffect';
import { setFilterSwitch, TEMPORARY_OFF_DURATION_MS } from '../../storage/filterSettings';
import { useAppSelector } from '../../storage/hooks';
import { requestExemption } from '../../storage/lock/lockGuard';
import { TemporaryChangeDialog } from './TemporaryChangeDialog';
import { UnlockRequestDialog } from './UnlockRequestDialog';

function WaitDialog({ action, resolve }: HeldChange): ReactElement {
    const { t } = useTranslation();
    const filterSettings = useAppSelector(state => state.filterSettings);
    const [isTemporaryChosen, setIsTemporaryChosen] = useState(false);
    const discardChange = (): void => resolve(null);

    // An unlock request keeps running, but no change waits for the user's return.
    useAppStateEffect('background', discardChange);

    if (requestExemption.match(action)) {
        return (
            <TemporaryChangeDialog
                title={t('lock.exemption.title', { app: action.payload.appLabel })}
                confirmLabel={t('lock.exemption.confirm')}
                onConfirm={() => resolve(action)}
                onDiscard={discardChange}
            />
        );
    }
    if (!setFilterSwitch.match(action)) {
        return (
            <UnlockRequestDialog
                title={t('lock.changeTitle')}
                onConfirm={() => resolve(action)}
                onDiscard={discardChange}
            />
        );
    }

    const { service, settingKey } = action.payload;
    const title = t('lock.filter.title', { filter: t(`filters.${service}.${settingKey}.title`) });
    const isSwitchOn = filterSettings[service][settingKey];
    return isTemporaryChosen ? (
        <TemporaryChangeDialog
            title={title}
            confirmLabel={t('lock.filter.confirm')}
            onConfirm={now =>
                resolve(
                    setFilterSwitch({ service, settingKey, isOn: false, restoresAt: now + TEMPORARY_OFF_DURATION_MS }),
                )
            }
            onDiscard={discardChange}
        />
    ) : (
        <UnlockRequestDialog
            title={title}
            onChooseTemporary={isSwitchOn ? () => setIsTemporaryChosen(true) : undefined}
            onConfirm={() => resolve(action)}
            onDiscard={discardChange}
        />
    );
}

/** Takes the user through the wait for the change that the settings lock holds. */
export function HeldChangeDialog(): ReactElement | null {
    const { heldChange } = useStoreControls();
    return heldChange && <WaitDialog {...heldChange} />;
}
