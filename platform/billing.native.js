import { createStoreBilling } from './store-billing';

// Metro drops the dead branch with its module, so a release bundle has no test store.
export const billing =
  __DEV__ && !process.env.EXPO_PUBLIC_REAL_STORE
    ? require('./test-store').createTestStore()
    : createStoreBilling();
