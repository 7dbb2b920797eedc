import { createFamilyMap, SAMPLE_TIME } from '../../dev/samples/sampleMaps';
import { createEcomap } from '../../src/domain/createEcomap';
import { getButton, launchApp, launchCanvas } from '../support/app';
import { resumeAfterDays } from '../support/billing';
import { getChip, getField } from '../support/canvas';
import { getCards, setDiskFull } from '../support/library';
import { getElement } from '../support/pointer';
import { createLongTextMap, createReviewedMap, LONG_TEXT } from './longTextMap';
import { activateButtons, activateControl, closeDialog } from './screenReader';

function visitFittedCanvas(driver, stateName) {
  return driver.repeatInWindows(async () => {
    await activateButtons(driver.page, 'Zoom to fit');
    await driver.visitState(stateName);
  });
}

async function tourEditors(driver) {
  const { page } = driver;
  await launchCanvas(page, createLongTextMap());
  await driver.repeatInWindows(async () => {
    await activateButtons(page, 'Zoom to fit');
    await driver.visitState('canvas');
    await activateControl(getElement(page, LONG_TEXT.nodeLabel));
    await driver.visitState('system-editor');
    await getField(page, 'Notes').focus();
    await driver.visitState('system-editor-keyboard', { hasKeyboard: true });
    await activateButtons(page, 'Connect to another system');
    await driver.visitState('connect-list');
    await activateControl(getElement(page, 'Connection: Asthma clinic'));
    await driver.visitState('connection-editor');
    await activateButtons(page, /^Connection: Carmen and/);
    await driver.visitState('connection-editor-systems');
    await activateButtons(page, /^Note: Ask about/);
    await getField(page, 'Note text').focus();
    await driver.visitState('note-editor-keyboard', { hasKeyboard: true });
    await activateButtons(page, 'Close');
  });
  await activateControl(getElement(page, LONG_TEXT.centerLabel));
  await driver.visitState('center-editor');
  await activateButtons(page, /^Case details/);
  await getField(page, 'Day').fill('45');
  await driver.visitState('case-details');
  await activateControl(getElement(page, LONG_TEXT.nodeLabel));
  await activateButtons(page, 'Delete system');
  await driver.visitState('delete-system');
}

async function tourTools(driver) {
  const { page } = driver;
  const center = {
    centerType: 'person',
    centerLabel: 'Client A',
    centerMembers: [],
  };
  await launchCanvas(page, createEcomap(center, SAMPLE_TIME));
  await visitFittedCanvas(driver, 'canvas-empty');
  await activateButtons(page, 'Pen');
  await driver.visitState('pen');
  await activateButtons(page, 'Add');
  await driver.visitState('add-system');
  await activateButtons(page, 'Custom…');
  await getField(page, 'Name').fill(LONG_TEXT.customName);
  await driver.visitState('custom-system-keyboard', { hasKeyboard: true });
  await closeDialog(page, 'Save');
  await activateButtons(page, 'Close', 'Review');
  await driver.visitState('reviews-empty');
}

async function tourReviews(driver) {
  const { page } = driver;
  await launchCanvas(page, createReviewedMap());
  await driver.repeatInWindows(async () => {
    await activateButtons(page, 'Zoom to fit', 'Compare');
    await driver.visitState('comparison');
    await activateButtons(page, 'Stop comparing');
  });
  await activateControl(getChip(page, '15 Oct 2026'));
  await visitFittedCanvas(driver, 'earlier-review');
  await activateControl(getChip(page, 'Now'));
  await driver.repeatInWindows(async () => {
    await activateButtons(page, 'Zoom to fit', 'Review', 'Start a review');
    await driver.visitState('reviews-limit-toast');
    await activateButtons(page, 'Close');
  });
  await activateButtons(page, 'Review', 'Delete the review of 15 Oct 2026');
  await driver.visitState('delete-review');
  await closeDialog(page, 'Cancel');
  await activateButtons(page, 'Close');
  await resumeAfterDays(page, 31);
  await visitFittedCanvas(driver, 'reviews-read-only');
}

async function tourAccess(driver) {
  const { page } = driver;
  await launchCanvas(page, createFamilyMap(), { tier: 'trial' });
  await resumeAfterDays(page, 6);
  await visitFittedCanvas(driver, 'canvas-trial-ending');
  await activateButtons(page, 'Dismiss warning');
  await setDiskFull(page, true);
  await activateControl(getElement(page, 'Carmen'));
  await activateButtons(page, 'Pin in place', 'Close');
  await page.getByText('Not saved', { exact: true }).waitFor();
  await visitFittedCanvas(driver, 'canvas-not-saved');
  await setDiskFull(page, false);
  await resumeAfterDays(page, 31);
  await driver.repeatInWindows(async () => {
    await activateButtons(page, 'Zoom to fit');
    await activateControl(getElement(page, 'Asthma clinic'));
    await driver.visitState('system-read-only');
    await activateButtons(page, 'Close');
  });
}

async function tourExport(driver) {
  const { page } = driver;
  await launchCanvas(page, createLongTextMap());
  await activateButtons(page, 'Export');
  await getButton(page, 'Share PDF').waitFor();
  await driver.visitState('export');
  await activateControl(getChip(page, 'Summary'));
  await driver.visitState('export-summary');
  await activateControl(getChip(page, 'SVG'));
  await setDiskFull(page, true);
  await activateButtons(page, 'Share SVG');
  await getButton(page, 'Try again').waitFor();
  await driver.visitState('export-failed');
  await page.evaluate(() => {
    window.preview.services.fileSystem.makeDirectory = () =>
      new Promise(() => {});
  });
  await activateButtons(page, 'Try again');
  await page.getByRole('progressbar', { name: 'Export progress' }).waitFor();
  await driver.visitState('export-progress');
}

async function tourOpening(driver) {
  const { page } = driver;
  const map = createFamilyMap();
  await launchApp(page, { maps: [map] });
  await getCards(page, map.title).locator('img').waitFor();
  await page.evaluate(() => {
    const { fileSystem } = window.preview.services;
    const failure = new Promise((_resolve, reject) => {
      window.failRead = () => reject(new Error('Simulated failure'));
    });
    fileSystem.readFile = () => failure;
    fileSystem.copyFile = () => failure;
  });
  await activateControl(getCards(page, map.title));
  await driver.visitState('canvas-loading');
  await page.evaluate(() => window.failRead());
  await getButton(page, 'Back to my ecomaps').waitFor();
  await driver.visitState('canvas-failed');
}

async function tourRecovery(driver) {
  const { page } = driver;
  await launchApp(page, { mapCount: 1 });
  await page.evaluate(() => {
    window.preview.services.screenReader.focusView = () => {
      throw new Error('Simulated failure');
    };
  });
  await driver.repeatInWindows(async () => {
    await activateButtons(page, 'Templates');
    await page.getByText('Something went wrong').waitFor();
    await driver.visitState('recovery');
    await activateButtons(page, 'Back to my ecomaps');
  });
}

export const CANVAS_TOURS = {
  'canvas editors': tourEditors,
  'canvas tools': tourTools,
  'canvas reviews': tourReviews,
  'canvas access': tourAccess,
  'canvas export': tourExport,
  'canvas opening': tourOpening,
  recovery: tourRecovery,
};
