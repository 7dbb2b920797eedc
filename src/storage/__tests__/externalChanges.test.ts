/** @jest-environment node */
import {
  getNotes,
  LOCAL_PATH,
  LOCATIONS,
  logEdit,
  MAP_PATHS,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { TestDevice, zipMap } from '../../../dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());

describe.each(LOCATIONS)('an open map in %s storage', location => {
  const path = MAP_PATHS[location];
  const backupPath = path.replace('Alvarez family', 'Backup');
  const renamedPath = path.replace('Alvarez family', 'Intake');

  async function openWithBackup() {
    const scenario = await openFamilyMap(location);
    await scenario.device.fileSystem.copyFile(path, backupPath);
    await scenario.device.library.refresh();
    return scenario;
  }

  test('follows its renamed file, and not an identical copy', async () => {
    const { device, session, map } = await openWithBackup();
    await device.fileSystem.moveFile(path, renamedPath);
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    expect(getNotes(device.readMapFile(backupPath))).toBe('');
    expect(getNotes(device.readMapFile(renamedPath))).toBe('mine');
  });

  test('leaves an identical copy unchanged when its own file is deleted', async () => {
    const { device, session, map } = await openWithBackup();
    await device.fileSystem.deletePath(path);
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    expect(device.readStoredMaps().map(getNotes).sort()).toEqual(['', 'mine']);
  });

  test('keeps a version that arrives after the conflict check of a save', async () => {
    const { device, session, map } = await openFamilyMap(location);
    const { fileSystem } = device;
    fileSystem.onChange = ([changedPath]) => {
      if (changedPath.endsWith('next.ecomap')) {
        fileSystem.onChange = undefined;
        fileSystem.writeBytes(path, zipMap(setNotes(map, 'theirs')));
      }
    };
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    await jest.runAllTimersAsync();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine', 'theirs']);
  });

  test('has one file after its title is typed with pauses', async () => {
    const { device, session, map } = await openFamilyMap(location);
    for (const title of ['R', 'Ro', 'RO', 'Ros', 'Ro', 'Rosa']) {
      session.recordEdit({ ...map, title });
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(device.listEntries()).toMatchObject([
      { title: 'Rosa', fileName: 'Rosa.ecomap' },
    ]);
  });
});

describe('logged edits of a file that was renamed after a kill', () => {
  async function launchAfterRename() {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'mine'));
    const nextDevice = new TestDevice(device.captureState());
    await nextDevice.fileSystem.moveFile(LOCAL_PATH, '/documents/B.ecomap');
    // The edits stay unsaved while the disk is full.
    nextDevice.fileSystem.isDiskFull = true;
    await nextDevice.launch();
    return { device: nextDevice, key: nextDevice.listEntries()[0].key };
  }

  test('show when that file is opened', async () => {
    const { device, key } = await launchAfterRename();
    device.fileSystem.isDiskFull = false;
    const { initialMap } = await device.library.openMap(key);
    expect(getNotes(initialMap)).toBe('mine');
  });

  test('are deleted with that file', async () => {
    const { device, key } = await launchAfterRename();
    await device.library.deleteMap(key);
    expect((await device.relaunch()).listEntries()).toEqual([]);
  });
});

test('a file that was renamed in the file browser is shared under its title', async () => {
  const { device, key } = await openFamilyMap();
  await device.fileSystem.moveFile(LOCAL_PATH, '/documents/Rosa 1984.ecomap');
  await device.library.refresh();
  expect(
    await device.library.createShareCopy(key, { includeReviews: false }),
  ).toMatch(/\/Alvarez family\.ecomap$/);
});
