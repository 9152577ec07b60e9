import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { PRODUCT_ID } from '../core/app/entitlement';

const OUTCOME_BY_CODE = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'pending',
  [iap.ErrorCode.Pending]: 'pending',
};

/** Billing through the App Store or Google Play. No method rejects: a failure is `unavailable`. */
export function createStoreBilling() {
  const connected = (ask) => async (argument) => {
    try {
      await iap.initConnection();
      return await ask(argument);
    } catch (error) {
      if (OUTCOME_BY_CODE[error.code]) return OUTCOME_BY_CODE[error.code];
      console.warn(`The store did not answer: ${error.message}`);
      return 'unavailable';
    }
  };

  async function fetchProduct() {
    const [product] = await iap.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
    if (!product) throw new Error(`it has no product ${PRODUCT_ID}`);
    return product;
  }

  /** Gives nothing if no purchase stands. Google refunds one that is not acknowledged in time. */
  async function settle(purchases) {
    const ours = purchases.filter((p) => p?.productId === PRODUCT_ID && !p.revocationDateIOS);
    const paid = ours.find((purchase) => purchase.purchaseState === 'purchased');
    if (!paid) return ours.length > 0 ? 'pending' : undefined;
    if (!paid.isAcknowledgedAndroid) {
      await iap
        .finishTransaction({ purchase: paid, isConsumable: false })
        .catch((error) => console.warn(`To be acknowledged at the next launch: ${error.message}`));
    }
    return 'owned';
  }

  async function lookUp() {
    const outcome = await settle(await iap.getAvailablePurchases());
    // An empty list is a definite "no" only from a store that is answering.
    if (!outcome) await fetchProduct();
    return outcome ?? 'nothingToRestore';
  }

  async function buy() {
    const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };
    // A failure may come as an event, with the request itself ending empty.
    let failure;
    const errors = iap.purchaseErrorListener((error) => (failure = error));
    try {
      await fetchProduct();
      const outcome = await settle([await iap.requestPurchase({ request, type: 'in-app' })].flat());
      if (outcome) return outcome;
    } catch (error) {
      failure = error;
    } finally {
      errors.remove();
    }
    if (failure && failure.code !== iap.ErrorCode.AlreadyOwned) throw failure;
    const standing = await lookUp();
    return standing === 'nothingToRestore' ? 'cancelled' : standing;
  }

  const hear = connected(async (purchase) => (await settle([purchase])) ?? lookUp());

  return {
    getProduct: connected(async () => ({ price: (await fetchProduct()).displayPrice })),
    buy: connected(buy),
    restore: connected(async () => {
      // This may ask for the account's password, so the silent check leaves it out.
      if (Platform.OS === 'ios') await iap.syncIOS();
      return lookUp();
    }),
    check: connected(lookUp),
    onChange(listener) {
      const updates = iap.purchaseUpdatedListener(async (p) => listener(await hear(p)));
      return () => updates.remove();
    },
  };
}
