import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentSession } from '../../api/currentSession';
import { SessionProvider } from '../../api/SessionContext';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { ScreenLayout } from '../ScreenLayout';

interface SessionGateProps {
    title: string;
    subtitle?: string;
    children: ReactNode;
}

/** The root of each screen that uses the API. Only these screens wait for the token and the stored responses. */
export function SessionGate({ title, subtitle, children }: SessionGateProps): ReactElement {
    const { t } = useTranslation();
    const sessionQuery = useCurrentSession();
    const placeholder = (
        <ScreenLayout title={title} subtitle={subtitle}>
            <QueryPlaceholder query={sessionQuery} errorDescription={t('account.tokenReadFailed')} />
        </ScreenLayout>
    );

    if (sessionQuery.data === undefined) {
        return placeholder;
    }
    return (
        <SessionProvider session={sessionQuery.data} placeholder={placeholder}>
            {children}
        </SessionProvider>
    );
}
