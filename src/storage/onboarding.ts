import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredSlice } from './storedSlice';

/** The cards that a tab shows until the user has answered them once. */
const OFFER_IDS = ['handoff', 'hideVideoHome'] as const;

const schema = v.object({ isComplete: v.boolean(), closedOffers: v.record(v.picklist(OFFER_IDS), v.literal(true)) });

type Onboarding = v.InferOutput<typeof schema>;

const initialState: Onboarding = { isComplete: false, closedOffers: {} };

const slice = createSlice({
    name: 'onboarding',
    initialState,
    reducers: {
        completeOnboarding(state): void {
            state.isComplete = true;
        },
        closeOffer(state, { payload: offerId }: PayloadAction<(typeof OFFER_IDS)[number]>): void {
            state.closedOffers[offerId] = true;
        },
    },
});

export const { completeOnboarding, closeOffer } = slice.actions;

export const onboardingSlice: StoredSlice<Onboarding> = {
    ...slice,
    schema,
    migrations: [fields => ({ ...fields, closedOffers: {} })],
};
