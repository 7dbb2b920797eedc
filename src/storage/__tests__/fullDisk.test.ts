/** @jest-environment node */
import { strToU8 } from 'fflate';
import {
  createTitledMap,
  getNotes,
  logEdit,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import {
  launchDevice,
  TestDevice,
  zipMap,
} from '../../../dev/testing/TestDevice';
import { RETRY_DELAY_MS } from '../autosave/Autosaver';

beforeEach(() => jest.useFakeTimers());

function relaunchWithFullDisk(device) {
  const nextDevice = new TestDevice(device.captureState());
  nextDevice.fileSystem.isDiskFull = true;
  return nextDevice.launch();
}

async function openOnFullDisk() {
  const { device: firstDevice, key, map } = await openFamilyMap();
  const device = await relaunchWithFullDisk(firstDevice);
  return { device, map, session: await device.library.openMap(key) };
}

describe('a launch on a full disk', () => {
  test('opens a map', async () => {
    const { session, map } = await openOnFullDisk();
    expect(session.initialMap).toEqual(map);
  });

  test('saves its edits once there is space', async () => {
    const { device, session, map } = await openOnFullDisk();
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    device.fileSystem.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(device.readStoredMaps().map(getNotes)).toEqual(['edited']);
  });

  test('logs its edits once there is space', async () => {
    const { device, session, map } = await openOnFullDisk();
    await logEdit(session, setNotes(map, 'first'));
    device.fileSystem.isDiskFull = false;
    await logEdit(session, setNotes(map, 'second'));
    expect((await device.relaunch()).readStoredMaps().map(getNotes)).toEqual([
      'second',
    ]);
  });

  test('shows the edits that only the log holds', async () => {
    const { device, key, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'edited'));
    const { library } = await relaunchWithFullDisk(device);
    expect(getNotes((await library.openMap(key)).initialMap)).toBe('edited');
  });

  test('tells a new file from a damaged one', async () => {
    const device = await launchDevice();
    const bytes = zipMap(createTitledMap('New'));
    device.fileSystem.writeBytes('/documents/A.ecomap', bytes);
    device.fileSystem.writeBytes('/documents/B.ecomap', strToU8('damaged'));
    const entries = (await relaunchWithFullDisk(device)).listEntries();
    expect(entries.map(({ title, status }) => [title, status]).sort()).toEqual([
      ['B', 'unreadable'],
      ['New', 'ready'],
    ]);
  });
});
