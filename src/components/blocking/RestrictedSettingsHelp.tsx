import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { ActionButton } from '../ActionButton';
import { Panel } from '../Panel';
import { Typography } from '../Typography';

export function RestrictedSettingsHelp(): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    return (
        <Panel>
            <Typography role="heading" variant="label">
                {t('permissions.restricted.title')}
            </Typography>
            <Typography variant="caption" color="mutedText">
                {t('permissions.restricted.description')}
            </Typography>
            <ActionButton
                label={t('permissions.restricted.action')}
                emphasis="secondary"
                onPress={() => permissions.openAppInfo()}
            />
        </Panel>
    );
}
