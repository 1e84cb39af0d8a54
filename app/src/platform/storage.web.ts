import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

/** IndexedDB. */
export const storage: Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'clear'> =
  createAsyncStorage('resident');

/** The computer at a desk is shared. */
export const savesStaffData = false as boolean;
