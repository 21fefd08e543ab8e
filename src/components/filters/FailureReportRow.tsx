import { useNavigation } from '@react-navigation/native';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { RuleCheck } from '../../filters/ruleChecks';
import type { Service } from '../../filters/settings';
import { selectFilterHealth, selectImportedRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { appendToNewThreadDraft } from '../../storage/supportDrafts';
import { buildFailureReport } from '../../utils/filterFailures';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { LinkRow } from '../LinkRow';
import { Panel } from '../Panel';
import { Typography } from '../Typography';

interface FailureReportRowProps {
    service: Service;
    failures: RuleCheck[];
}

/** Shows the whole report. It leaves the phone only if the user pastes or sends it. */
export function FailureReportRow({ service, failures }: FailureReportRowProps): ReactElement {
    const { t } = useTranslation();
    const { androidVersion, browsingData, clipboard } = useDependencies();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const showSnackbar = useShowSnackbar();
    const { rulesVersion, siteLanguage } = useAppSelector(state => selectFilterHealth(state, service));
    const areRulesImported = useAppSelector(state => selectImportedRules(state, service) !== null);
    const [report, setReport] = useState<string | null>(null);

    async function showReport(): Promise<void> {
        const webViewVersion = await browsingData.getWebViewVersion().catch(() => null);
        const versions = { androidVersion, webViewVersion, rulesVersion };
        setReport(buildFailureReport({ ...versions, service, areRulesImported, siteLanguage, failures }));
    }

    async function copyReport(text: string): Promise<void> {
        await clipboard.setStringAsync(text);
        setReport(null);
        showSnackbar(t('filters.report.copied'));
    }

    function appendToSupportDraft(text: string): void {
        const subject = t('filters.report.subject', { site: t(`common.sites.${service}`) });
        dispatch(appendToNewThreadDraft({ subject, text }));
        setReport(null);
        navigation.navigate('Support');
    }

    return (
        <>
            <LinkRow
                icon={FlagIcon}
                title={t('filters.report.title')}
                description={t('filters.report.summary')}
                onPress={showReport}
            />
            {report !== null && (
                <AppDialog
                    isVisible
                    title={t('filters.report.title')}
                    description={t('filters.report.description')}
                    onCancel={() => setReport(null)}
                >
                    <Panel>
                        <Typography variant="caption" selectable>
                            {report}
                        </Typography>
                    </Panel>
                    <ActionButton label={t('filters.report.append')} onPress={() => appendToSupportDraft(report)} />
                    <ActionButton
                        label={t('filters.report.copy')}
                        emphasis="secondary"
                        onPress={() => copyReport(report)}
                    />
                </AppDialog>
            )}
        </>
    );
}
