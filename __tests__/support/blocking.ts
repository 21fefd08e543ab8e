import {
    ALL_PERMISSIONS,
    createPhone,
    INSTAGRAM,
    launchApp,
    openSetting,
    setAppState,
    triggerDeviceEvent,
} from './app';
import { serializeSlice } from './storedState';

export const YOUTUBE = { packageName: 'com.google.android.youtube', label: 'YouTube', service: 'video' };
export const TIKTOK = { packageName: 'com.zhiliaoapp.musically', label: 'TikTok', isSuggested: true };
export const CHROME = { packageName: 'com.android.chrome', label: 'Chrome', isSuggested: false };

export const NO_PERMISSIONS = {
    accessibilityEnabled: false,
    serviceRunning: false,
    usageAccess: false,
    notificationsEnabled: false,
};

export const SERVICE_ONLY = { ...NO_PERMISSIONS, accessibilityEnabled: true, serviceRunning: true };

export const BEDTIME = {
    id: 'bedtime',
    label: 'Bedtime',
    isEnabled: true,
    packageNames: [INSTAGRAM.packageName],
    services: [],
    condition: { type: 'schedule', isoWeekdays: [5], startMinuteOfDay: 22 * 60 + 30, endMinuteOfDay: 7 * 60 },
};

export const SOCIAL_LIMIT = {
    ...BEDTIME,
    id: 'social',
    label: 'Social',
    condition: { type: 'limit', limitMinutes: 30 },
};

export function createRule({ packageName, label }, fields = {}) {
    return { packageName, label, mode: 'off', limitMinutes: null, handoff: false, ...fields };
}

/** Launches the app after onboarding and consent, with every permission unless `deviceFields` say otherwise. */
export async function launchWithRules({ rules = [], groupRules = [], ...deviceFields } = {}) {
    const phone = createPhone({
        permissionStatus: ALL_PERMISSIONS,
        launchableApps: [CHROME, TIKTOK, { ...INSTAGRAM, isSuggested: true }],
        ...deviceFields,
    });
    Object.assign(phone.storage.items, {
        'persist:onboarding': serializeSlice({ isComplete: true }),
        'persist:permissionState': serializeSlice({
            ...NO_PERMISSIONS,
            disclosureAcceptedAt: '2027-01-01T12:00:00.000Z',
        }),
        'persist:blockRules': serializeSlice({
            byPackageName: Object.fromEntries(rules.map(rule => [rule.packageName, rule])),
        }),
        'persist:groupRules': serializeSlice({ byId: Object.fromEntries(groupRules.map(rule => [rule.id, rule])) }),
    });
    await launchApp(phone);
    return phone;
}

export async function openBlocking(options) {
    const phone = await launchWithRules(options);
    await openSetting('Blocking');
    return phone;
}

/** Leaves the app, changes `deviceFields`, and returns. */
export async function returnToApp(device, deviceFields = {}) {
    await setAppState('background');
    Object.assign(device, deviceFields);
    await setAppState('active');
}

export function createInstagramStatus({ reason, restriction = {}, ...fields }) {
    return {
        packageName: INSTAGRAM.packageName,
        restriction: reason ? { reason, groupLabel: null, limitMinutes: null, endsAt: null, ...restriction } : null,
        usedMs: 0,
        exemptionEndsAt: null,
        exemptionDurationMs: 300_000,
        ...fields,
    };
}

export function reportInstagramStatus(device, fields) {
    return triggerDeviceEvent(() => device.updateBlockingStatus({ apps: [createInstagramStatus(fields)] }));
}
