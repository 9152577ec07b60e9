import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createAppStore } from '../../support/twins/app-store.js';
import { createLoader } from '../../support/twins/load-as-bundled.js';

/** `{ billing, store }` as a release build for `os` has them. */
function openBilling(os) {
  const store = createAppStore(os);
  const packages = {
    'expo-iap': 'node_modules/expo-iap/src/index',
    'expo-modules-core': { requireNativeModule: () => store.module },
    'react-native': { Platform: { OS: os, select: (choices) => choices[os] } },
  };
  const { billing } = createLoader(os, { packages })('platform/billing');
  return { billing, store: os === 'web' ? billing : store };
}

for (const os of ['web', 'ios', 'android']) {
  describe(`billing on ${os}`, () => {
    test('gives a price, sells once, and then knows that it is owned', async () => {
      const { billing } = openBilling(os);
      assert.match((await billing.getProduct()).price, /9[.,]99/);
      assert.equal(await billing.restore(), 'nothingToRestore');
      for (const ask of ['buy', 'buy', 'check', 'restore'])
        assert.equal(await billing[ask](), 'owned');
    });

    test('a cancelled purchase buys nothing', async () => {
      const { billing, store } = openBilling(os);
      store.set({ answer: 'cancelled' });
      assert.deepEqual(
        [await billing.buy(), await billing.restore()],
        ['cancelled', 'nothingToRestore'],
      );
    });

    test('an unreachable store is unavailable, and never says "not owned"', async (t) => {
      t.mock.method(console, 'warn', () => {});
      const { billing, store } = openBilling(os);
      store.set({ owned: true, answer: 'unavailable' });
      for (const ask of ['getProduct', 'buy', 'check', 'restore'])
        assert.equal(await billing[ask](), 'unavailable');
    });

    test('a pending purchase is announced when it clears, and a refund shows in the check', async () => {
      const { billing, store } = openBilling(os);
      store.set({ answer: 'pending' });
      assert.equal(await billing.buy(), 'pending');
      const heard = new Promise(billing.onChange);
      store.announce(true);
      assert.equal(await heard, 'owned');
      store.announce(false);
      assert.equal(await billing.check(), 'nothingToRestore');
    });

    if (os === 'web') return;

    test('acknowledges a paid purchase, also one found at launch, and no pending one', async () => {
      const [bought, found, pending] = [os, os, os].map(openBilling);
      found.store.set({ owned: true });
      pending.store.set({ answer: 'pending' });
      await Promise.all([bought.billing.buy(), found.billing.check(), pending.billing.buy()]);
      const acknowledged = [bought, found, pending].map(({ store }) => store.account.acknowledged);
      assert.deepEqual(acknowledged, [true, true, false]);
      assert.equal(found.store.account.prompts, 0);
    });
  });
}
