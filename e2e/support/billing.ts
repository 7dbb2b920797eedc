import { DAY_MS } from '../../src/domain/trial';
import { getButton, launchApp, setForeground } from './app';

/** Sets public fields of the fake store, such as outcome and delayMs. */
export function configureBilling(page, fields) {
  return page.evaluate(values => {
    Object.assign(window.preview.services.billing, values);
  }, fields);
}

export function setStoreTier(page, tier) {
  return page.evaluate(
    value => window.preview.services.billing.setTier(value),
    tier,
  );
}

export function setClockOffset(page, dayCount) {
  return page.evaluate(offsetMs => {
    window.preview.services.clock.offsetMs = offsetMs;
  }, dayCount * DAY_MS);
}

/** Returns to the app dayCount days after the launch. */
export async function resumeAfterDays(page, dayCount) {
  await setForeground(page, false);
  await setClockOffset(page, dayCount);
  await setForeground(page, true);
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens below the top one, which stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openSettings(page) {
  await getButton(page, 'Settings').tap();
  await getHeading(page, 'Storage').waitFor();
}

export async function openPaywall(page) {
  await openSettings(page);
  await getButton(page, 'See plans').tap();
  await getHeading(page, 'Plans').waitFor();
}

/** Opens the Paywall from Settings, and configures the store once the prices show. */
export async function launchPaywall(page, billingFields = {}, parameters = {}) {
  await launchApp(page, parameters);
  await openPaywall(page);
  await getHeading(page, 'Unlimited').waitFor();
  await configureBilling(page, billingFields);
}
