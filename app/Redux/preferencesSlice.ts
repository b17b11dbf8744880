import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@sanh/common/accounts/models';
import {DEFAULT_TIME_ZONE} from '@sanh/common/rules/dates';
import type {AppThunk} from './createAppStore';

const STORAGE_KEY = 'preferences';

/** What this phone remembers whoever is signed in. */
interface Preferences {
  language: Language;
  /** False until the first user has picked a language. */
  languagePicked: boolean;
  /** The operator's, as of the last sign-in. */
  timeZone: string;
}

const initialState: Preferences = {
  language: 'vi',
  languagePicked: false,
  timeZone: DEFAULT_TIME_ZONE,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changed: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

const {changed} = preferencesSlice.actions;

export function loadPreferences(): AppThunk {
  return async (dispatch, _, {device}) => {
    const saved = (await device.storage.get(STORAGE_KEY)) ?? '{}';
    dispatch(
      changed({
        language: device.preferredLanguage(),
        ...(JSON.parse(saved) as Partial<Preferences>),
      }),
    );
  };
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, {device}) => {
    dispatch(changed(changes));
    await device.storage.set(
      STORAGE_KEY,
      JSON.stringify(getState().preferences),
    );
  };
}
