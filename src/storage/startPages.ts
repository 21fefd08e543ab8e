import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { START_PAGES, type StartPage } from '../constants/startPages';
import type { Service } from '../filters/settings';
import type { StoredSlice } from './storedSlice';

type StartPages = Record<Service, StartPage>;

const schema = v.object({ photo: v.picklist(START_PAGES.photo), video: v.picklist(START_PAGES.video) });

const initialState: StartPages = { photo: 'home', video: 'home' };

const slice = createSlice({
    name: 'startPages',
    initialState,
    reducers: {
        setStartPage(state, action: PayloadAction<{ service: Service; startPage: StartPage }>): void {
            state[action.payload.service] = action.payload.startPage;
        },
    },
});

export const { setStartPage } = slice.actions;

export const startPagesSlice: StoredSlice<StartPages> = { ...slice, schema, migrations: [] };
