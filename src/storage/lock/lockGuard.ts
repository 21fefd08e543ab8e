import { createAction, isAction, isAnyOf, type Action, type Middleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createRootReducer, resetStoredState, type RootState } from '../rootReducer';
import { collectGuardedSettings } from './collectGuardedSettings';
import type { GuardedSetting } from './guardedSetting';
import { isLessRestrictive } from './isLessRestrictive';
import { getLockPhase, setUndoPoints, UNDO_WINDOW_MS, type UndoPoint } from './settingsLock';

export interface LockGuardOptions {
    getMonotonicMs: () => number;
    /** Takes the user through the wait. Resolves to `action` or its temporary version, or to null to discard it. */
    confirmChange: (action: Action) => Promise<Action | null>;
}

interface SettingChange {
    settingId: string;
    before: GuardedSetting | null;
    after: GuardedSetting | null;
}

/** Changes no state. Once the guard has passed it, the caller grants the timed unlock. */
export const requestExemption = createAction<{ appLabel: string }>('lockGuard/requestExemption');

/** Applies the action in its payload without a wait. Only for restoring a rule whose disclosure was declined. */
export const bypassSettingsLock = createAction<Action>('lockGuard/bypassSettingsLock');

/** These lift restrictions in native storage, which a comparison of two states does not show. */
const liftsNativeRestriction = isAnyOf(requestExemption, resetStoredState);

function listSettingChanges(stateBefore: RootState, stateAfter: RootState): SettingChange[] {
    const settingsBefore = collectGuardedSettings(stateBefore);
    const settingsAfter = collectGuardedSettings(stateAfter);
    return [...new Set([...settingsBefore.keys(), ...settingsAfter.keys()])]
        .map(settingId => ({
            settingId,
            before: settingsBefore.get(settingId) ?? null,
            after: settingsAfter.get(settingId) ?? null,
        }))
        .filter(({ before, after }) => !shallowEqual(before, after));
}

function isWaitRequired({ settingId, before, after }: SettingChange, undoPoints: UndoPoint[]): boolean {
    const isUndo = undoPoints.some(point => point.settingId === settingId && !isLessRestrictive(point.setting, after));
    return isLessRestrictive(before, after) && !isUndo;
}

function createUndoPoints(changes: SettingChange[], now: number): UndoPoint[] {
    return changes
        .filter(({ before, after }) => !isLessRestrictive(before, after))
        .map(({ settingId, before }) => ({ settingId, setting: before, expiresAt: now + UNDO_WINDOW_MS }));
}

/**
 * Every action passes this middleware. While the settings are locked, it holds an action that would make one less
 * restrictive, and `dispatch` returns a promise of the applied action, or of null when the user discards it.
 */
export function createLockGuard({ getMonotonicMs, confirmChange }: LockGuardOptions): Middleware<object, RootState> {
    const reduceState = createRootReducer();

    return store => next => action => {
        if (!isAction(action)) {
            return next(action);
        }
        if (bypassSettingsLock.match(action)) {
            return next(action.payload);
        }
        const stateBefore = store.getState();
        const stateAfter = reduceState(stateBefore, action);
        const lock = stateBefore.settingsLock;
        if (!lock.isEnabled && !stateAfter.settingsLock.isEnabled) {
            return next(action);
        }

        const now = getMonotonicMs();
        const changes = listSettingChanges(stateBefore, stateAfter);
        const undoPoints = lock.undoPoints.filter(point => now < point.expiresAt);
        const isLocked = lock.isEnabled && getLockPhase(lock, now).type !== 'unlocked';
        const isRelaxing = liftsNativeRestriction(action) || changes.some(change => isWaitRequired(change, undoPoints));
        if (isLocked && isRelaxing) {
            return confirmChange(action).then(confirmedAction => confirmedAction && next(confirmedAction));
        }

        const result = next(action);
        const newUndoPoints = createUndoPoints(changes, now);
        if (newUndoPoints.length > 0 && stateAfter.settingsLock.isEnabled) {
            next(setUndoPoints([...undoPoints, ...newUndoPoints]));
        }
        return result;
    };
}
