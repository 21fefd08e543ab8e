import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { PermissionStatus } from '../native/NativePermissions';
import type { StoredSlice } from './storedSlice';

const schema = v.object({
    accessibilityEnabled: v.boolean(),
    serviceRunning: v.boolean(),
    usageAccess: v.boolean(),
    notificationsEnabled: v.boolean(),
    disclosureAcceptedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

type PermissionState = v.InferOutput<typeof schema>;

const initialState: PermissionState = {
    accessibilityEnabled: false,
    serviceRunning: false,
    usageAccess: false,
    notificationsEnabled: false,
    disclosureAcceptedAt: null,
};

const slice = createSlice({
    name: 'permissionState',
    initialState,
    reducers: {
        setPermissionStatus: (state, action: PayloadAction<PermissionStatus>): PermissionState => ({
            ...state,
            ...action.payload,
        }),
        /** A status that cannot be read must not leave "Active" from an earlier launch on screen. */
        markServiceUnconfirmed(state): void {
            state.serviceRunning = false;
        },
        setDisclosureAcceptedAt(state, action: PayloadAction<string>): void {
            state.disclosureAcceptedAt = action.payload;
        },
    },
});

export const { setPermissionStatus, markServiceUnconfirmed, setDisclosureAcceptedAt } = slice.actions;

export const permissionStateSlice: StoredSlice<PermissionState> = {
    ...slice,
    schema,
    migrations: [fields => ({ ...fields, notificationsEnabled: false })],
};
