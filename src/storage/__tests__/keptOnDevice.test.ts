/** @jest-environment node */
import {
  CLOUD_PATH,
  getNotes,
  logEdit,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { TestDevice, zipMap } from '../../../dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());

/** Leaves the edit on the device, and the earlier version on a drive that is listed but refuses writes. */
async function editOnReadOnlyDrive() {
  const scenario = await openFamilyMap('cloud');
  const { device, session, map } = scenario;
  const replaceDocument = jest
    .spyOn(device.cloudDrive, 'replaceDocument')
    .mockRejectedValue(new Error('Quota exceeded'));
  session.recordEdit(setNotes(map, 'mine'));
  await session.close();
  await device.library.refresh();
  return { ...scenario, replaceDocument };
}

function receiveOtherVersion({ device, map }) {
  device.fileSystem.writeBytes(CLOUD_PATH, zipMap(setNotes(map, 'theirs')));
}

describe('a map that was kept on the device', () => {
  test('is listed once', async () => {
    const { device, key } = await editOnReadOnlyDrive();
    expect(device.listEntries()).toMatchObject([{ key, location: 'local' }]);
  });

  test('is backed up once', async () => {
    const { device } = await editOnReadOnlyDrive();
    const path = await device.library.createBackupArchive();
    expect(await device.archiver.listEntries(path)).toHaveLength(1);
  });

  test('is deleted with its earlier cloud version', async () => {
    const { device, key } = await editOnReadOnlyDrive();
    await device.library.deleteMap(key);
    expect(device.readStoredMaps()).toEqual([]);
  });

  test('is deleted without a version from another device', async () => {
    const scenario = await editOnReadOnlyDrive();
    receiveOtherVersion(scenario);
    await scenario.device.library.deleteMap(scenario.key);
    expect(scenario.device.readStoredMaps().map(getNotes)).toEqual(['theirs']);
  });

  test('is deleted without touching a drive that is no longer in use', async () => {
    const { device, key } = await editOnReadOnlyDrive();
    device.cloudDrive.setStatus('unavailable');
    await device.library.switchStorage('local');
    device.cloudDrive.setStatus('available');
    await device.library.deleteMap(key);
    expect(device.listFiles('/cloud')).toEqual([CLOUD_PATH]);
  });

  test('gains no older duplicate from a switch to the device', async () => {
    const { device } = await editOnReadOnlyDrive();
    await device.library.switchStorage('local');
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine']);
  });

  test('conflicts with a changed cloud version after a switch to the device', async () => {
    const scenario = await editOnReadOnlyDrive();
    receiveOtherVersion(scenario);
    await scenario.device.library.switchStorage('local');
    expect(scenario.device.listTitles()).toEqual([
      'Alvarez family (conflict)',
      'Alvarez family (conflict)',
    ]);
  });

  test('reports the conflict that its return to the drive creates', async () => {
    const scenario = await editOnReadOnlyDrive();
    receiveOtherVersion(scenario);
    scenario.replaceDocument.mockRestore();
    await scenario.device.library.refresh();
    expect(scenario.device.notices).toEqual([
      'keptOnDevice',
      'conflictCopyCreated',
    ]);
  });

  test('returns to the drive as one map after a crash at any point of its save', async () => {
    const { device, session, map } = await openFamilyMap('cloud');
    device.cloudDrive.setStatus('unavailable');
    await logEdit(session, setNotes(map, 'mine'));
    for (const state of await device.captureCrashStates(session.close)) {
      const nextDevice = await new TestDevice(state).launch();
      expect(nextDevice.readStoredMaps().map(getNotes)).toEqual(['mine']);
    }
  });

  test('is never listed twice while the drive returns', async () => {
    const { device, session, map } = await openFamilyMap('cloud');
    device.cloudDrive.setStatus('unavailable');
    session.recordEdit(setNotes(map, 'mine'));
    await session.flush();
    const entryCounts = new Set();
    device.library.state.subscribe(() =>
      entryCounts.add(device.listEntries().length),
    );
    device.cloudDrive.setStatus('available');
    await device.library.refresh();
    expect([...entryCounts]).toEqual([1]);
  });
});
