import {createSlice} from '@reduxjs/toolkit';
import {benchSwapped, recordsArrived, recordsRequeued} from '../records/recordsSlice.js';

export const FRESH_PROGRESS = {cursor: null, epoch: null, lastCloudSync: null, uploaded: {}};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    owner: null, // `{userId, email, serverUrl}`: whose bench this is, signed in or not.
    session: 'none', // none, open or expired
    progress: FRESH_PROGRESS,
    setAside: {}, // Other accounts' `{records, progress}`, by user id.
  },
  reducers: {
    signedIn(state, {payload}) {
      state.owner = payload;
      state.session = 'open';
    },
    signedOut(state) {
      state.session = 'none';
    },
    sessionExpired(state) {
      state.session = 'expired';
    },
    accountDeleted(state) {
      Object.assign(state, {owner: null, session: 'none'});
    },
    photosUploaded(state, {payload}) {
      for (const key of payload) state.progress.uploaded[key] = true;
    },
    syncFinished(state, {payload}) {
      state.progress.lastCloudSync = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsArrived, (state, {payload}) => {
        if (payload.source === 'cloud') state.progress.cursor = payload.cursor;
      })
      .addCase(recordsRequeued, (state, {payload}) => {
        state.progress = {...FRESH_PROGRESS, epoch: payload.epoch};
      })
      .addCase(benchSwapped, (state, {payload: {progress, setAside}}) => ({
        ...state,
        progress,
        setAside,
      })),
});

export const {signedIn, signedOut, sessionExpired, accountDeleted, photosUploaded, syncFinished} =
  syncSlice.actions;
export const selectOwner = state => state.sync.owner;
export const selectSession = state => state.sync.session;
