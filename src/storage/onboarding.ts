import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredSlice } from './persistSlice';

const schema = v.object({ isComplete: v.boolean() });

type Onboarding = v.InferOutput<typeof schema>;

const initialState: Onboarding = { isComplete: false };

const slice = createSlice({
    name: 'onboarding',
    initialState,
    reducers: {
        completeOnboarding(state): void {
            state.isComplete = true;
        },
    },
});

export const { completeOnboarding } = slice.actions;

export const onboardingSlice: StoredSlice<Onboarding> = { ...slice, schema, formatVersion: 1 };
