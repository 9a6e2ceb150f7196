import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
