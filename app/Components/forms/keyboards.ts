import {Platform, type KeyboardTypeOptions} from 'react-native';

/** Android's number pad has `.` and `-`, which dates and times accept. */
export const DIGITS_AND_SEPARATORS: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
