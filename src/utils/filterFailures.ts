import type { TFunction } from 'i18next';
import { APP_NAME, APP_VERSION } from '../constants/app';
import type { RuleCheck } from '../filters/ruleChecks';
import { SETTING_KEYS, type Service } from '../filters/settings';

interface FailureReportFields {
    service: Service;
    androidVersion: string;
    webViewVersion: string | null;
    rulesVersion: number | null;
    areRulesImported: boolean;
    siteLanguage: string | null;
    failures: RuleCheck[];
}

/** Names the switches that `failures` belong to. */
export function describeAffectedFilters(service: Service, failures: RuleCheck[], t: TFunction): string {
    const failingKeys = failures.map(failure => failure.settingKey);
    const titles = SETTING_KEYS.filter(key => failingKeys.includes(key)).map(key =>
        t(`filters.${service}.${key}.title`),
    );
    return titles.length === 0
        ? t('filters.health.allAffected')
        : t('filters.health.affected', { filters: titles.join(t('common.listSeparator')) });
}

/** The report is for the maintainers, so it is not translated. It holds no URL, name or page text. */
export function buildFailureReport(fields: FailureReportFields): string {
    return [
        `${APP_NAME}: ${APP_VERSION}`,
        `Android: ${fields.androidVersion}`,
        `WebView: ${fields.webViewVersion ?? 'unknown'}`,
        `Rules: ${fields.service} ${fields.rulesVersion}, ${fields.areRulesImported ? 'imported' : 'built in'}`,
        `Site language: ${fields.siteLanguage ?? 'unknown'}`,
        ...fields.failures.map(({ ruleId, cause }) => `Failing: ${ruleId} (${cause})`),
    ].join('\n');
}
