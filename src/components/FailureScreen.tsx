import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { CoveringView } from './CoveringView';
import { StatePanel } from './StatePanel';

interface FailureScreenProps {
    cause: 'crash' | 'readFailure';
    onRetry: () => unknown;
}

/** Replaces the whole app. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
    const { t } = useTranslation();
    return (
        <CoveringView>
            <StatePanel
                icon={TriangleAlertIcon}
                tone="danger"
                title={t(`common.${cause}.title`)}
                description={t(`common.${cause}.description`)}
            >
                <ActionButton label={t('common.retry')} onPress={onRetry} />
            </StatePanel>
        </CoveringView>
    );
}
