import { useEffect, useEffectEvent } from 'react';
import type { RuleCheck } from '../../filters/ruleChecks';
import type { Browser } from './useBrowser';
import { useCheckRecorder } from './useCheckRecorder';

const SCRIPT_CHECK: RuleCheck = { ruleId: 'script-injection', settingKey: null, cause: 'unsupportedBrowser' };
const REPLY_TIMEOUT_MS = 5000;

/** Asks each loaded page of the site for its state, and records a failure when no reply arrives. */
export function useScriptCheck(browser: Browser): void {
    const recordChecks = useCheckRecorder(browser.service);
    // A hidden page can be throttled, so the check waits until it is visible.
    const isPending = browser.state.isScriptCheckPending && browser.isVisible;
    const hasReplied = browser.state.page !== null;

    const requestState = useEffectEvent(() => browser.sendCommand('reportState'));
    const recordPass = useEffectEvent(() => recordChecks({ results: [{ ...SCRIPT_CHECK, isFailing: false }] }));
    const recordTimeout = useEffectEvent(() => {
        browser.dispatch({ type: 'scriptCheckTimedOut' });
        recordChecks({ results: [{ ...SCRIPT_CHECK, isFailing: true }] });
    });

    useEffect(() => {
        if (!isPending) {
            return undefined;
        }
        requestState();
        const timer = setTimeout(() => recordTimeout(), REPLY_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [isPending]);

    useEffect(() => {
        if (hasReplied) {
            recordPass();
        }
    }, [hasReplied]);
}
