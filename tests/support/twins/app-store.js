// The Swift and Kotlin halves of expo-iap, with one store account. Its own JS half runs on top.
import { EventEmitter } from 'node:events';
import { PRODUCT_ID } from '../../../core/app/entitlement.js';

const failure = (code) => Object.assign(new Error(code), { code });

/** `set` and `announce` are those of the test store. `account` tells what the app has done. */
export function createAppStore(os) {
  const isIos = os === 'ios';
  const events = new EventEmitter();
  const account = { owned: false, answer: 'normal', acknowledged: false, prompts: 0 };
  let isConnected = false;
  let isPending = false;

  const purchase = (fields) => ({
    productId: PRODUCT_ID,
    platform: os,
    purchaseToken: 'token',
    purchaseState: account.owned ? 'purchased' : 'pending',
    ...(!isIos && { isAcknowledgedAndroid: account.acknowledged }),
    ...fields,
  });

  const reached =
    (answer) =>
    async (...args) => {
      if (!isConnected) throw failure('not-prepared');
      if (account.answer === 'unavailable') throw failure('network-error');
      return answer(...args);
    };

  // iOS rejects the request. Android sends an event, and may end the request with nothing.
  function refuse(code) {
    events.emit('purchase-error', { code, message: code });
    if (isIos) throw failure(code);
    return [];
  }

  function requestPurchase(request) {
    if ((isIos ? request.request.ios.sku : request.skuArr[0]) !== PRODUCT_ID)
      return refuse('sku-not-found');
    if (account.owned && !isIos) return refuse('already-owned');
    if (account.answer === 'cancelled') return refuse('user-cancelled');
    isPending = account.answer === 'pending';
    if (isPending && isIos) return refuse('deferred-payment');
    account.owned = !isPending;
    return isIos ? purchase() : [purchase()];
  }

  const acknowledge = reached((_, isConsumable) => {
    Object.assign(account, { acknowledged: true, owned: account.owned && !isConsumable });
  });

  return {
    account,
    set: (patch) => Object.assign(account, patch),
    announce(owned) {
      Object.assign(account, { owned, answer: 'normal' });
      isPending = false;
      if (owned) events.emit('purchase-updated', purchase());
      else if (isIos)
        events.emit(
          'purchase-updated',
          purchase({ purchaseState: 'purchased', revocationDateIOS: 1 }),
        );
    },
    module: {
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      initConnection: async () => (isConnected = true),
      fetchProducts: reached(() => [{ id: PRODUCT_ID, platform: os, displayPrice: '9,99 €' }]),
      // A store that cannot be reached may give an empty list rather than an error.
      getAvailableItems: async () =>
        account.answer !== 'unavailable' && (account.owned || (isPending && !isIos))
          ? [purchase()]
          : [],
      requestPurchase: reached(requestPurchase),
      ...(isIos
        ? { finishTransaction: acknowledge, syncIOS: reached(() => ++account.prompts) }
        : { acknowledgePurchaseAndroid: acknowledge }),
    },
  };
}
