import { createMMKV } from 'react-native-mmkv';

// Without this strategy MMKV empties a damaged file.
export const appStore = createMMKV({ id: 'planner', recoveryStrategy: 'recover-on-error' });

/** Stands for the store account, so it outlives the app's own data. */
export const accountStore = createMMKV({ id: 'local-store-account' });
