import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isSameCheck, isSiteCheck, ruleCheckSchema, type CheckResult } from '../filters/ruleChecks';
import { SERVICES, type Service } from '../filters/settings';
import { setFilterSwitch } from './filterSettings';
import { importRules, restoreBuiltInRules } from './importedRules';
import type { StoredSlice } from './storedSlice';

const serviceHealthSchema = v.object({
    /** The version of the rules that every other field refers to. */
    rulesVersion: v.nullable(v.number()),
    /** Epoch milliseconds of the latest check against a page of the site. */
    checkedAt: v.nullable(v.number()),
    siteLanguage: v.nullable(v.string()),
    failures: v.array(v.object({ ...ruleCheckSchema.entries, isDismissed: v.boolean() })),
    /** Acts as the `messagesOnly` switch until the user ends it or the rules change. */
    isMessagesOnlyForNow: v.boolean(),
});

const schema = v.object(v.entriesFromList(SERVICES, serviceHealthSchema));

export type ServiceHealth = v.InferOutput<typeof serviceHealthSchema>;

interface CheckReport {
    service: Service;
    rulesVersion: number;
    results: CheckResult[];
    siteLanguage: string | undefined;
    checkedAt: number;
}

export const UNCHECKED_HEALTH: ServiceHealth = {
    rulesVersion: null,
    checkedAt: null,
    siteLanguage: null,
    failures: [],
    isMessagesOnlyForNow: false,
};

function applyCheckResult(health: ServiceHealth, { isFailing, ...check }: CheckResult): void {
    if (!isFailing) {
        health.failures = health.failures.filter(failure => !isSameCheck(failure, check));
    } else if (!health.failures.some(failure => isSameCheck(failure, check))) {
        health.failures.push({ ...check, isDismissed: false });
    }
}

const slice = createSlice({
    name: 'filterHealth',
    initialState: { photo: UNCHECKED_HEALTH, video: UNCHECKED_HEALTH },
    reducers: {
        recordCheckResults(state, action: PayloadAction<CheckReport>): void {
            const { service, rulesVersion, results, siteLanguage, checkedAt } = action.payload;
            if (state[service].rulesVersion !== rulesVersion) {
                state[service] = { ...UNCHECKED_HEALTH, rulesVersion, failures: [] };
            }
            state[service].siteLanguage = siteLanguage ?? state[service].siteLanguage;
            results.forEach(result => applyCheckResult(state[service], result));
            if (results.some(isSiteCheck)) {
                state[service].checkedAt = checkedAt;
            }
        },
        dismissFailures(state, { payload: service }: PayloadAction<Service>): void {
            state[service].failures = state[service].failures.map(failure => ({ ...failure, isDismissed: true }));
        },
        setMessagesOnlyForNow(state, action: PayloadAction<{ service: Service; isOn: boolean }>): void {
            state[action.payload.service].isMessagesOnlyForNow = action.payload.isOn;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(setFilterSwitch, (state, { payload: { service, settingKey, isOn } }) => {
                if (!isOn) {
                    // A script error can come from a feature of this switch. If not, the reloaded page reports it again.
                    state[service].failures = state[service].failures.filter(
                        failure => failure.settingKey !== settingKey && failure.cause !== 'scriptError',
                    );
                }
            })
            .addCase(importRules, (state, { payload: rules }) => ({ ...state, [rules.service]: UNCHECKED_HEALTH }))
            .addCase(restoreBuiltInRules, (state, { payload: service }) => ({ ...state, [service]: UNCHECKED_HEALTH })),
});

export const { recordCheckResults, dismissFailures, setMessagesOnlyForNow } = slice.actions;

export const filterHealthSlice: StoredSlice<Record<Service, ServiceHealth>> = { ...slice, schema, migrations: [] };
