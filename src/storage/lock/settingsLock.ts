import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { StoredSlice } from '../storedSlice';
import { guardedSettingSchema } from './guardedSetting';

export const CONFIRMATION_DELAYS_MS = [5 * MINUTE_MS, HOUR_MS, 24 * HOUR_MS] as const;

export const UNDO_WINDOW_MS = 10 * MINUTE_MS;

const EDIT_WINDOW_MS = 10 * MINUTE_MS;
const MIN_CONFIRMATION_WINDOW_MS = 10 * MINUTE_MS;
const FIRST_TEMPORARY_DELAY_MS = 30 * SECOND_MS;
const MAX_TEMPORARY_DELAY_MS = 4 * MINUTE_MS;

/** The value that a setting had before it became stricter. It can return to it without a wait until `expiresAt`. */
const undoPointSchema = v.object({
    settingId: v.string(),
    setting: v.nullable(guardedSettingSchema),
    expiresAt: v.number(),
});

/** Every time is on the monotonic clock. */
const schema = v.object({
    isEnabled: v.boolean(),
    confirmationDelayMs: v.picklist(CONFIRMATION_DELAYS_MS),
    /** The user can confirm the request from `readyAt` until `expiresAt`. */
    unlockRequest: v.nullable(v.object({ readyAt: v.number(), expiresAt: v.number() })),
    editWindowEndsAt: v.nullable(v.number()),
    /** The number of temporary changes on the day that ends at `dayEndsAt`. */
    temporaryChanges: v.nullable(v.object({ count: v.number(), dayEndsAt: v.number() })),
    undoPoints: v.array(undoPointSchema),
});

export type SettingsLock = v.InferOutput<typeof schema>;

export type UndoPoint = v.InferOutput<typeof undoPointSchema>;

type LockPhase =
    { type: 'off' | 'locked' } | { type: 'waiting' | 'awaitingConfirmation' | 'unlocked'; remainingMs: number };

export function getLockPhase({ isEnabled, unlockRequest, editWindowEndsAt }: SettingsLock, now: number): LockPhase {
    if (!isEnabled) {
        return { type: 'off' };
    }
    if (editWindowEndsAt !== null && now < editWindowEndsAt) {
        return { type: 'unlocked', remainingMs: editWindowEndsAt - now };
    }
    if (unlockRequest === null || now >= unlockRequest.expiresAt) {
        return { type: 'locked' };
    }
    return now < unlockRequest.readyAt
        ? { type: 'waiting', remainingMs: unlockRequest.readyAt - now }
        : { type: 'awaitingConfirmation', remainingMs: unlockRequest.expiresAt - now };
}

function getTodaysChanges({ temporaryChanges }: SettingsLock, now: number): SettingsLock['temporaryChanges'] {
    return temporaryChanges && now < temporaryChanges.dayEndsAt ? temporaryChanges : null;
}

/** The wait for a temporary change doubles with each earlier one of the same day. */
export function getTemporaryDelayMs(lock: SettingsLock, now: number): number {
    const earlierCount = getTodaysChanges(lock, now)?.count ?? 0;
    return Math.min(FIRST_TEMPORARY_DELAY_MS * 2 ** earlierCount, MAX_TEMPORARY_DELAY_MS);
}

const initialState: SettingsLock = {
    isEnabled: false,
    confirmationDelayMs: CONFIRMATION_DELAYS_MS[0],
    unlockRequest: null,
    editWindowEndsAt: null,
    temporaryChanges: null,
    undoPoints: [],
};

const slice = createSlice({
    name: 'settingsLock',
    initialState,
    reducers: {
        setLockEnabled: ({ confirmationDelayMs }, { payload: isEnabled }: PayloadAction<boolean>): SettingsLock => ({
            ...initialState,
            confirmationDelayMs,
            isEnabled,
        }),
        setConfirmationDelay(state, action: PayloadAction<number>): void {
            state.confirmationDelayMs = action.payload;
            state.unlockRequest = null;
        },
        requestUnlock(state, { payload: now }: PayloadAction<number>): void {
            const readyAt = now + state.confirmationDelayMs;
            const expiresAt = readyAt + Math.max(state.confirmationDelayMs, MIN_CONFIRMATION_WINDOW_MS);
            state.unlockRequest = { readyAt, expiresAt };
        },
        confirmUnlock(state, { payload: now }: PayloadAction<number>): void {
            state.unlockRequest = null;
            state.editWindowEndsAt = now + EDIT_WINDOW_MS;
        },
        /** Cancels the unlock request and ends the edit window. */
        lockSettings(state): void {
            state.unlockRequest = null;
            state.editWindowEndsAt = null;
        },
        countTemporaryChange(state, action: PayloadAction<{ now: number; dayEndsAt: number }>): void {
            const { now, dayEndsAt } = action.payload;
            const today = getTodaysChanges(state, now) ?? { count: 0, dayEndsAt };
            state.temporaryChanges = { ...today, count: today.count + 1 };
        },
        setUndoPoints(state, action: PayloadAction<UndoPoint[]>): void {
            state.undoPoints = action.payload;
        },
    },
});

export const {
    setLockEnabled,
    setConfirmationDelay,
    requestUnlock,
    confirmUnlock,
    lockSettings,
    countTemporaryChange,
    setUndoPoints,
} = slice.actions;

export const settingsLockSlice: StoredSlice<SettingsLock> = { ...slice, schema, migrations: [] };
