import { configureStore } from '@reduxjs/toolkit';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { setThemeMode } from '../../src/storage/appearance';
import { setBlockRule } from '../../src/storage/blockRules';
import { setMessagesOnlyForNow } from '../../src/storage/filterHealth';
import { setFilterSwitch } from '../../src/storage/filterSettings';
import { deleteGroupRule, setGroupRule } from '../../src/storage/groupRules';
import { importRules, restoreBuiltInRules } from '../../src/storage/importedRules';
import { bypassSettingsLock, createLockGuard, requestExemption } from '../../src/storage/lock/lockGuard';
import {
    confirmUnlock,
    getTemporaryDelayMs,
    setConfirmationDelay,
    setLockEnabled,
} from '../../src/storage/lock/settingsLock';
import { createRootReducer, resetStoredState } from '../../src/storage/rootReducer';

const MINUTE_MS = 60_000;
const APP_RULE = { packageName: 'app.a', label: 'A', mode: 'limit', limitMinutes: 30, handoff: true };
const BLOCKED_APP_RULE = { ...APP_RULE, packageName: 'app.b', mode: 'always' };
const GROUP = { label: 'Group', isEnabled: true, packageNames: ['app.a', 'app.b'], services: ['video'] };
const NIGHTS = { type: 'schedule', isoWeekdays: [1, 2, 3, 4, 5, 6, 7], startMinuteOfDay: 30, endMinuteOfDay: 420 };

let store;
let now;
let confirmChange;

function changeSwitch(settingKey, isOn, restoresAt) {
    return setFilterSwitch({ service: 'photo', settingKey, isOn, restoresAt });
}

function changeAppRule(changes) {
    return setBlockRule({ ...APP_RULE, ...changes });
}

function changeSchedule(conditionChanges, ruleChanges = {}) {
    return setGroupRule({ ...GROUP, id: 'schedule', ...ruleChanges, condition: { ...NIGHTS, ...conditionChanges } });
}

function changeSharedLimit(limitMinutes) {
    return setGroupRule({ ...GROUP, id: 'limit', condition: { type: 'limit', limitMinutes } });
}

/** Dispatches `action`, and returns whether the guard held it. */
function isHeld(action) {
    confirmChange.mockClear();
    store.dispatch(action);
    return confirmChange.mock.calls.length > 0;
}

beforeEach(() => {
    now = 0;
    confirmChange = jest.fn(async () => null);
    store = configureStore({
        reducer: createRootReducer(),
        middleware: () => [createLockGuard({ getMonotonicMs: () => now, confirmChange })],
    });
    [
        changeSwitch('messagesOnly', true),
        changeSwitch('hideAds', false, 100 * MINUTE_MS),
        changeAppRule({}),
        setBlockRule(BLOCKED_APP_RULE),
        changeSchedule({}),
        changeSharedLimit(30),
        importRules({ ...BUILT_IN_RULES.video, version: 900 }),
        setMessagesOnlyForNow({ service: 'video', isOn: true }),
        setConfirmationDelay(60 * MINUTE_MS),
        setLockEnabled(true),
    ].forEach(action => store.dispatch(action));
    now = 10 * MINUTE_MS;
});

test.each([
    ['turning a filter off', changeSwitch('hideShortVideo', false)],
    ['turning Messages only off', changeSwitch('messagesOnly', false)],
    ['making a temporary change permanent', changeSwitch('hideAds', false)],
    ['extending a temporary change', changeSwitch('hideAds', false, 101 * MINUTE_MS)],
    ['Always to After limit', setBlockRule({ ...BLOCKED_APP_RULE, mode: 'limit' })],
    ['After limit to Off', changeAppRule({ mode: 'off' })],
    ['a higher limit', changeAppRule({ limitMinutes: 31 })],
    ['handoff off', changeAppRule({ handoff: false })],
    ['a timed unlock', requestExemption({ appLabel: 'A' })],
    ['disabling a schedule', changeSchedule({}, { isEnabled: false })],
    ['deleting a schedule', deleteGroupRule('schedule')],
    ['shortening a schedule', changeSchedule({ endMinuteOfDay: 419 })],
    ['moving a schedule', changeSchedule({ startMinuteOfDay: 90, endMinuteOfDay: 480 })],
    ['removing a day', changeSchedule({ isoWeekdays: [1, 2, 3, 4, 5, 6] })],
    ['removing an app from a schedule', changeSchedule({}, { packageNames: ['app.a'] })],
    ['removing a tab from a schedule', changeSchedule({}, { services: [] })],
    [
        'an edit that adds a tab and shortens the range',
        changeSchedule({ endMinuteOfDay: 400 }, { services: ['photo', 'video'] }),
    ],
    ['a higher shared limit', changeSharedLimit(31)],
    ['importing rules', importRules({ ...BUILT_IN_RULES.photo, version: 900 })],
    ['restoring rules', restoreBuiltInRules('video')],
    ['Clear local data', resetStoredState()],
    ['shortening the wait', setConfirmationDelay(5 * MINUTE_MS)],
    ['turning the lock off', setLockEnabled(false)],
])('%s waits', (_change, action) => {
    const stateBefore = store.getState();

    expect(isHeld(action)).toBe(true);
    expect(store.getState()).toBe(stateBefore);
});

test.each([
    ['turning a filter on', changeSwitch('hideStories', true)],
    ['shortening a temporary change', changeSwitch('hideAds', false, 20 * MINUTE_MS)],
    ['After limit to Always', changeAppRule({ mode: 'always' })],
    ['a lower limit', changeAppRule({ limitMinutes: 29 })],
    ['a lower shared limit', changeSharedLimit(29)],
    ['renaming a schedule', changeSchedule({}, { label: 'Sleep' })],
    ['moving a daily start from 00:30 to 23:30', changeSchedule({ startMinuteOfDay: 1410 })],
    ['extending a schedule to whole days', changeSchedule({ startMinuteOfDay: 0, endMinuteOfDay: 1440 })],
    ['ending "Messages only for now"', setMessagesOnlyForNow({ service: 'video', isOn: false })],
    ['lengthening the wait', setConfirmationDelay(24 * 60 * MINUTE_MS)],
    ['restoring a rule whose disclosure was declined', bypassSettingsLock(changeAppRule({ mode: 'off' }))],
    ['a change of appearance', setThemeMode('dark')],
])('%s does not wait', (_change, action) => {
    const stateBefore = store.getState();

    expect(isHeld(action)).toBe(false);
    expect(store.getState()).not.toEqual(stateBefore);
});

describe('after a stricter change', () => {
    beforeEach(() => {
        store.dispatch(changeAppRule({ limitMinutes: 10 }));
    });

    test('undoing it within 10 minutes does not wait', () => {
        now += 9 * MINUTE_MS;

        expect(isHeld(changeAppRule({ limitMinutes: 30 }))).toBe(false);
    });

    test('undoing it after 10 minutes waits', () => {
        now += 10 * MINUTE_MS;

        expect(isHeld(changeAppRule({ limitMinutes: 30 }))).toBe(true);
    });

    test('going beyond the earlier value waits', () => {
        expect(isHeld(changeAppRule({ limitMinutes: 31 }))).toBe(true);
    });

    test('giving another app the earlier value waits', () => {
        expect(isHeld(changeAppRule({ packageName: BLOCKED_APP_RULE.packageName }))).toBe(true);
    });
});

test('turning the lock on can be undone within 10 minutes', () => {
    now = 9 * MINUTE_MS;

    expect(isHeld(setLockEnabled(false))).toBe(false);
});

test.each([
    [9, false],
    [10, true],
])('%d minutes after a confirmation, a change is held: %s', (minuteCount, expectedIsHeld) => {
    store.dispatch(confirmUnlock(now));
    now += minuteCount * MINUTE_MS;

    expect(isHeld(changeSharedLimit(31))).toBe(expectedIsHeld);
});

test.each([
    [0, 30],
    [2, 120],
    [9, 240],
])('after %d temporary changes in a day, the next waits %d seconds', (count, expectedSeconds) => {
    const lock = { ...store.getState().settingsLock, temporaryChanges: { count, dayEndsAt: now + 1 } };

    expect(getTemporaryDelayMs(lock, now)).toBe(expectedSeconds * 1000);
});
