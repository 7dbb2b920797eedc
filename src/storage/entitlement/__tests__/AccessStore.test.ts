/** @jest-environment node */
import { FakeBilling } from '../../../../dev/billing.fake';
import { FakeClock } from '../../../../dev/clock.fake';
import { createFakeKeyValueStore } from '../../../../dev/keyValueStore.fake';
import { ObservableValue } from '../../../domain/ObservableValue';
import { DAY_MS } from '../../../domain/trial';
import {
  AccessStore,
  CLOCK_CHECK_INTERVAL_MS,
  RETRY_INTERVAL_MS,
  VERIFY_INTERVAL_MS,
} from '../AccessStore';
import { BILLING_TIMEOUT_MS } from '../billingTimeout';
import {
  ENTITLEMENT_CACHE_KEY,
  readEntitlementCache,
} from '../entitlementCache';

let billing, clock, keyValueStore, libraryState, stopUpdates;

function setMapCount(mapCount, unreachableCount = 0) {
  const entries = Array(mapCount).fill({ isConflictCopy: false });
  libraryState.setValue({ status: 'ready', entries, unreachableCount });
}

/** Ends the previous launch, if any, without a background event. */
async function launchStore() {
  stopUpdates?.();
  const cache = await readEntitlementCache(keyValueStore, clock.getTime());
  const services = { billing, clock, keyValueStore };
  const store = new AccessStore(services, libraryState, cache);
  stopUpdates = store.startUpdates();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function launchAccess(day) {
  clock.offsetMs = day * DAY_MS;
  return (await launchStore()).access.getValue();
}

/** Caches a verified Unlimited plan on day 0, and disconnects. */
async function subscribeAndDisconnect() {
  billing.setTier('unlimited');
  await launchStore();
  billing.outcome = 'unreachable';
}

beforeEach(() => {
  jest.useFakeTimers();
  clock = new FakeClock();
  billing = new FakeBilling(clock);
  keyValueStore = createFakeKeyValueStore();
  libraryState = new ObservableValue({
    status: 'ready',
    entries: [],
    unreachableCount: 0,
  });
});

afterEach(() => stopUpdates());

describe('the trial', () => {
  test('counts from the first launch', async () => {
    await launchAccess(0);
    expect((await launchAccess(3)).deadline.daysLeft).toBe(4);
  });

  test('stays ended after a relaunch with the clock set back', async () => {
    await launchAccess(0);
    await launchAccess(8);
    expect((await launchAccess(1)).readOnlyReason).toBe('trialEnded');
  });

  test('ends while the app is open', async () => {
    const store = await launchStore();
    clock.offsetMs = 7 * DAY_MS - CLOCK_CHECK_INTERVAL_MS;
    await jest.advanceTimersByTimeAsync(CLOCK_CHECK_INTERVAL_MS);
    expect(store.access.getValue().canEdit).toBe(false);
  });
});

describe('a plan', () => {
  test('works offline after a relaunch', async () => {
    await subscribeAndDisconnect();
    expect((await launchAccess(6)).canImport).toBe(true);
  });

  test('is editable again without user action once the store is back', async () => {
    await subscribeAndDisconnect();
    clock.offsetMs = 8 * DAY_MS;
    const store = await launchStore();
    expect(store.access.getValue().readOnlyReason).toBe('reconnectNeeded');

    billing.outcome = 'success';
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    expect(store.access.getValue().canEdit).toBe(true);
  });

  test('works offline after a clock that ran far ahead is corrected', async () => {
    await subscribeAndDisconnect();
    await launchAccess(3650);
    expect((await launchAccess(1)).canEdit).toBe(true);
  });

  test('lapses while the app is open, although the store sends no event', async () => {
    billing.setTier('standard');
    await launchAccess(0);
    clock.offsetMs = 10 * DAY_MS;
    const store = await launchStore();
    billing.getEntitlement = () => new FakeBilling(clock).getEntitlement();
    await jest.advanceTimersByTimeAsync(VERIFY_INTERVAL_MS);
    expect(store.access.getValue().readOnlyReason).toBe('planLapsed');
  });

  test('survives an older answer of none that arrives after the purchase', async () => {
    const olderAnswer = billing.createEntitlement();
    billing.getEntitlement = () =>
      new Promise(resolve => setTimeout(resolve, 1000, olderAnswer));
    const store = await launchStore();
    await store.purchasePlan('standard');
    await jest.advanceTimersByTimeAsync(1000);
    expect(store.access.getValue().tier).toBe('standard');
  });

  test('applies when the store answers after the timeout', async () => {
    billing.setTier('standard');
    billing.delayMs = 2 * BILLING_TIMEOUT_MS;
    const store = await launchStore();
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
    expect(store.isStoreUnreachable.getValue()).toBe(true);

    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
    expect(store.access.getValue().tier).toBe('standard');
  });

  test('applies although the cache cannot be written', async () => {
    keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    const store = await launchStore();
    await store.purchasePlan('unlimited');
    expect(store.access.getValue().tier).toBe('unlimited');
  });
});

test('deleting down to the Standard limit restores editing at once', async () => {
  billing.setTier('standard');
  setMapCount(11);
  const store = await launchStore();
  expect(store.access.getValue().canEdit).toBe(false);

  setMapCount(10);
  expect(store.access.getValue().canEdit).toBe(true);
});

test('maps on an unavailable drive count against the Standard limit', async () => {
  billing.setTier('standard');
  const store = await launchStore();
  setMapCount(0, 10);
  expect(store.access.getValue().canCreate).toBe(false);
});

test('clock checks and saves notify no subscriber', async () => {
  const store = await launchStore();
  const listener = jest.fn();
  store.access.subscribe(listener);
  setMapCount(0);
  await jest.advanceTimersByTimeAsync(5 * CLOCK_CHECK_INTERVAL_MS);
  expect(listener).not.toHaveBeenCalled();
});

describe('a damaged cache', () => {
  async function damageCache(changes) {
    const json = await keyValueStore.getItem(ENTITLEMENT_CACHE_KEY);
    await keyValueStore.setItem(
      ENTITLEMENT_CACHE_KEY,
      JSON.stringify({ ...JSON.parse(json), ...changes }),
    );
  }

  test.each(['', '{"trial":', 'null', '[]', '7'])(
    'with the content %j starts a trial',
    async json => {
      await keyValueStore.setItem(ENTITLEMENT_CACHE_KEY, json);
      expect((await launchAccess(0)).tier).toBe('trial');
    },
  );

  test('that cannot be read starts a trial', async () => {
    keyValueStore.getItem = () => Promise.reject(new Error('EIO'));
    expect((await launchAccess(0)).tier).toBe('trial');
  });

  test('keeps the plan when the trial is invalid', async () => {
    await subscribeAndDisconnect();
    await damageCache({ trial: { elapsedMs: 'x' } });
    expect((await launchAccess(1)).tier).toBe('unlimited');
  });

  test('keeps an ended trial when the entitlement is invalid', async () => {
    await launchAccess(0);
    await damageCache({ entitlement: { tier: 'gold' } });
    billing.outcome = 'unreachable';
    expect((await launchAccess(8)).readOnlyReason).toBe('trialEnded');
  });
});
