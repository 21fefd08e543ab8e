import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useChangeSettings } from '../../storage/hooks';
import { requestExemption } from '../../storage/lock/lockGuard';
import type { AppIdentity } from '../../utils/blockRule';
import { convertToMinutes } from '../../utils/usageTime';
import { LinkRow } from '../LinkRow';

interface TimedUnlockRowProps {
    app: AppIdentity;
    durationMs: number;
}

export function TimedUnlockRow({ app, durationMs }: TimedUnlockRowProps): ReactElement {
    const { t } = useTranslation();
    const { blocking } = useDependencies();
    const changeSettings = useChangeSettings();
    const showSnackbar = useShowSnackbar();
    const [isPending, setIsPending] = useState(false);
    const minutes = convertToMinutes(durationMs);

    async function unlockApp(): Promise<void> {
        setIsPending(true);
        if (await changeSettings(requestExemption({ appLabel: app.label }))) {
            await blocking
                .grantExemption(app.packageName)
                .catch(() => showSnackbar(t('blocking.unlock.failed', { app: app.label })));
        }
        setIsPending(false);
    }

    return (
        <LinkRow
            icon={LockOpenIcon}
            title={
                minutes === 0
                    ? t('blocking.unlock.titleUnderOneMinute', { app: app.label })
                    : t('blocking.unlock.title', { app: app.label, count: minutes })
            }
            description={t('blocking.unlock.description')}
            hasChevron={false}
            disabled={isPending}
            onPress={unlockApp}
        />
    );
}
