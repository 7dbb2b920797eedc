import { BILLING_TIMEOUT_MS } from '../src/storage/entitlement/billingTimeout';
import { expect, getButton, launchApp, relaunchApp, test } from './support/app';
import {
  configureBilling,
  getHeading,
  getVisibleText,
  launchPaywall,
  openPaywall,
} from './support/billing';

test.describe('the Paywall', () => {
  test('shows the price and the period of both plans', async ({ page }) => {
    await launchPaywall(page);

    await expect(page.getByRole('group', { name: 'Standard' })).toContainText(
      /\$4\.99\s*every month/,
    );
    await expect(page.getByRole('group', { name: 'Unlimited' })).toContainText(
      /\$9\.99\s*every month/,
    );
  });

  test('warns that Standard would make 12 trial maps read-only', async ({
    page,
  }) => {
    await launchPaywall(page, {}, { mapCount: 12 });

    await expect(page.getByRole('group', { name: 'Standard' })).toContainText(
      'read-only until you delete 2',
    );
  });

  test('offers a retry after loading for 15 s', async ({ page }) => {
    await page.clock.install();
    await launchApp(page);
    await configureBilling(page, { outcome: 'timeout' });
    await openPaywall(page);
    await expect(getHeading(page, 'Loading prices…')).toBeVisible();

    await page.clock.fastForward(BILLING_TIMEOUT_MS);
    await expect(
      getHeading(page, 'App Store is taking too long'),
    ).toBeVisible();
    await configureBilling(page, { outcome: 'success' });
    await getButton(page, 'Try again').tap();

    await expect(getButton(page, 'Choose Standard')).toBeVisible();
  });

  test('says when the store is unreachable', async ({ page }) => {
    await launchApp(page);
    await configureBilling(page, { outcome: 'unreachable' });

    await openPaywall(page);

    await expect(getHeading(page, "App Store can't be reached")).toBeVisible();
  });

  test('allows no second request while purchasing', async ({ page }) => {
    await launchPaywall(page, { outcome: 'timeout' });

    await getButton(page, 'Choose Unlimited').tap();

    await expect(getButton(page, 'Purchasing…')).toBeDisabled();
    await expect(getButton(page, 'Choose Standard')).toBeDisabled();
    await expect(getButton(page, 'Restore purchases')).toBeDisabled();
  });

  for (const [outcome, title] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The purchase didn't go through"],
    ['unreachable', "App Store can't be reached"],
  ]) {
    test(`stays open with no change when the purchase is ${outcome}`, async ({
      page,
    }) => {
      await launchPaywall(page, { outcome });

      await getButton(page, 'Choose Unlimited').tap();

      await expect(page.getByRole('alert')).toContainText(title);
      await expect(getButton(page, 'Choose Unlimited')).toBeEnabled();
    });
  }

  test('closes when a pending purchase is approved', async ({ page }) => {
    await launchPaywall(page, { outcome: 'pending' });
    await getButton(page, 'Choose Unlimited').tap();
    await expect(page.getByText('Waiting for approval')).toBeVisible();

    await page.evaluate(() =>
      window.preview.services.billing.approvePendingPurchase(),
    );

    await expect(page.getByText("You're now on Unlimited")).toBeVisible();
    await expect(getHeading(page, 'Plans')).toBeHidden();
  });

  test('applies a purchase that completes after the timeout', async ({
    page,
  }) => {
    await page.clock.install();
    await launchPaywall(page, { delayMs: 10 * BILLING_TIMEOUT_MS });
    await getButton(page, 'Choose Standard').tap();
    await page.clock.fastForward(BILLING_TIMEOUT_MS);
    await expect(page.getByText('Still waiting for App Store')).toBeVisible();

    await page.clock.fastForward(10 * BILLING_TIMEOUT_MS);

    await expect(getVisibleText(page, '0 of 10 ecomaps')).toBeVisible();
  });

  test('keeps a purchased plan after a relaunch', async ({ page }) => {
    await launchPaywall(page);
    await getButton(page, 'Choose Standard').tap();
    await page.getByText("You're now on Standard").waitFor();

    await relaunchApp(page);

    await expect(page.getByTestId('map-count')).toHaveText('0 of 10');
  });

  test('keeps Unlimited until a downgrade starts at renewal', async ({
    page,
  }) => {
    await launchPaywall(page, {}, { tier: 'unlimited' });

    await getButton(page, 'Switch to Standard').tap();

    await expect(page.getByText(/^Standard starts on \d/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Unlimited' })).toContainText(
      'Your current plan',
    );
  });

  test('says when there is nothing to restore', async ({ page }) => {
    await launchPaywall(page);

    await getButton(page, 'Restore purchases').tap();

    await expect(page.getByText('Nothing to restore')).toBeVisible();
  });

  for (const [link, heading] of [
    ['Terms', 'Payment, renewal and cancelling'],
    ['Privacy', 'Nothing is sent to us'],
  ]) {
    test(`opens ${link} offline`, async ({ page }) => {
      await launchPaywall(page);
      await page.context().setOffline(true);

      await getButton(page, link).tap();

      await expect(getHeading(page, heading)).toBeVisible();
    });
  }
});
