import {createSlice} from '@reduxjs/toolkit';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {running: false, error: null, refusals: []},
  reducers: {
    syncStarted: state => ({...state, running: true}),
    syncEnded: (state, {payload: {error = null, refusals = []}}) => ({
      running: false,
      error,
      refusals,
    }),
  },
});

export const {syncStarted, syncEnded} = syncStatusSlice.actions;
