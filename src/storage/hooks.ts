import type { Action } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from './rootReducer';

export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Like `useDispatch`, for a caller that continues after the change. Its function resolves to false when the settings
 * lock held the action and the user discarded it.
 */
export function useChangeSettings(): (action: Action) => Promise<boolean> {
    const dispatch = useDispatch();
    return async action => (await dispatch(action)) !== null;
}
