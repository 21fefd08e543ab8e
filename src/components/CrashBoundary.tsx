import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ActionButton } from './ActionButton';
import { StatePanel } from './StatePanel';

interface CrashBoundaryProps {
    children: ReactNode;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <StatePanel
                icon={TriangleAlertIcon}
                tone="danger"
                title={t('common.crash.title')}
                description={t('common.crash.description')}
            >
                <ActionButton label={t('common.retry')} onPress={resetErrorBoundary} />
            </StatePanel>
        </ScrollView>
    );
}

export function CrashBoundary({ children }: CrashBoundaryProps): ReactElement {
    return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
