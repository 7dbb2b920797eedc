import { getButton, launchApp } from '../support/app';
import { configureBilling, getHeading } from '../support/billing';
import { activateButtons, activateControl, closeDialog } from './screenReader';

async function tourSettings(driver) {
  const { page } = driver;
  await launchApp(page, { tier: 'standard', mapCount: 1 });
  await activateButtons(page, 'Settings');
  await driver.visitState('settings');
  await activateControl(page.getByRole('switch', { name: /cloud drive/ }));
  await driver.visitState('storage-confirmation');
  await page.evaluate(() => {
    const { cloudDrive } = window.preview.services;
    const createDocument = cloudDrive.createDocument.bind(cloudDrive);
    const upload = new Promise(resolve => (window.finishUpload = resolve));
    cloudDrive.createDocument = (name, path) =>
      upload.then(() => createDocument(name, path));
  });
  await closeDialog(page, 'Move');
  await driver.visitState('storage-progress');
  await page.evaluate(() => window.finishUpload());
  await page.getByText(/^Kithmap now keeps/).waitFor();
  await page.evaluate(() =>
    window.preview.services.cloudDrive.setStatus('revoked'),
  );
  await getButton(page, 'Choose the cloud folder').waitFor();
  await driver.visitState('settings-cloud-lost');
  await activateButtons(page, 'About and privacy');
  await driver.visitState('about');
  await activateButtons(page, 'Terms of use');
  await driver.visitState('terms');
  await activateButtons(page, 'Back', 'Open-source licences');
  await driver.visitState('licenses');
  await activateButtons(page, 'Back', 'Back', 'Back');
  await getHeading(page, 'My ecomaps').waitFor();
  await driver.visitState('library-cloud-lost');
}

async function tourPaywall(driver) {
  const { page } = driver;
  await launchApp(page, { tier: 'none' });
  await configureBilling(page, { outcome: 'timeout' });
  await activateButtons(page, 'See plans');
  await driver.visitState('paywall-loading');
  await configureBilling(page, { outcome: 'unreachable' });
  await activateButtons(page, 'Back', 'See plans');
  await getButton(page, 'Try again').waitFor();
  await driver.visitState('paywall-offline');
  await configureBilling(page, { outcome: 'success' });
  await activateButtons(page, 'Try again');
  await getHeading(page, 'Unlimited').waitFor();
  await driver.visitState('paywall');
  await configureBilling(page, { outcome: 'failed' });
  await activateButtons(page, /^Choose Unlimited/);
  await page.getByRole('alert').waitFor();
  await driver.visitState('purchase-failed');
}

export const SETTINGS_TOURS = {
  settings: tourSettings,
  paywall: tourPaywall,
};
