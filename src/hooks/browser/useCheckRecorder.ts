import { useDispatch } from 'react-redux';
import type { CheckResult } from '../../filters/ruleChecks';
import type { Service } from '../../filters/settings';
import { recordCheckResults } from '../../storage/filterHealth';
import { selectFilterRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';

interface ReportedChecks {
    results: CheckResult[];
    /** Defaults to the current version. */
    rulesVersion?: number;
    siteLanguage?: string;
}

/** Returns a function that stores check results, unless they come from a page that still runs earlier rules. */
export function useCheckRecorder(service: Service): (checks: ReportedChecks) => void {
    const dispatch = useDispatch();
    const currentVersion = useAppSelector(state => selectFilterRules(state, service).version);

    return ({ results, rulesVersion = currentVersion, siteLanguage }) => {
        if (rulesVersion === currentVersion) {
            dispatch(recordCheckResults({ service, rulesVersion, results, siteLanguage, checkedAt: Date.now() }));
        }
    };
}
