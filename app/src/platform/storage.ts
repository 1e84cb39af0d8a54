import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage: Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'clear'> =
  createAsyncStorage('resident');

/** A phone is one person's own. */
export const savesStaffData = true as boolean;
