/** @jest-environment node */
import {
  getNotes,
  LOCAL_PATH,
  LOCATIONS,
  MAP_PATHS,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { zipMap } from '../../../dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());

describe.each(LOCATIONS)('an open map in %s storage', location => {
  const path = MAP_PATHS[location];

  async function createConflict() {
    const scenario = await openFamilyMap(location);
    const { device, session, map } = scenario;
    device.fileSystem.writeBytes(path, zipMap(setNotes(map, 'theirs')));
    session.recordEdit(setNotes(map, 'mine'));
    await session.flush();
    await device.library.refresh();
    return scenario;
  }

  test('keeps both versions when its file is replaced', async () => {
    const { device } = await createConflict();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine', 'theirs']);
    expect(device.notices).toEqual(['conflictCopyCreated']);
  });

  test('shows both versions with the marker, and counts one as the copy', async () => {
    const { device } = await createConflict();
    expect(device.listTitles()).toEqual([
      'Alvarez family (conflict)',
      'Alvarez family (conflict)',
    ]);
    expect(
      device.listEntries().filter(entry => entry.isConflictCopy),
    ).toMatchObject([
      {
        fileName: 'Alvarez family (conflict).ecomap',
        unmarkedTitle: 'Alvarez family',
      },
    ]);
  });

  test('continues in the conflict copy', async () => {
    const { device, session, map } = await createConflict();
    session.recordEdit(setNotes(map, 'mine again'));
    await session.close();
    expect(device.readStoredMaps().map(getNotes)).toEqual([
      'mine again',
      'theirs',
    ]);
  });

  test('loses the marker when the conflict copy is renamed', async () => {
    const { device, session } = await createConflict();
    await session.close();
    const { key } = device.listEntries().find(entry => entry.isConflictCopy);
    await device.library.renameMap(key, 'Alvarez family');
    expect(device.listTitles()).toEqual(['Alvarez family', 'Alvarez family']);
  });

  test('loses the marker when the original is renamed', async () => {
    const { device, key, session } = await createConflict();
    await session.close();
    await device.library.renameMap(key, 'Rosa');
    expect(device.listTitles().sort()).toEqual(['Alvarez family', 'Rosa']);
  });

  test.each([0, 1])(
    'loses the marker when version %i is deleted',
    async index => {
      const { device, session } = await createConflict();
      await session.close();
      await device.library.deleteMap(device.listEntries()[index].key);
      expect(device.listEntries()).toMatchObject([
        { title: 'Alvarez family', isConflictCopy: false },
      ]);
    },
  );

  test('marks the copy when another map replaces its own', async () => {
    const { device, session, map } = await openFamilyMap(location);
    device.fileSystem.writeBytes(path, zipMap({ ...map, id: 'other' }));
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    await device.library.refresh();
    expect(device.listTitles().sort()).toEqual([
      'Alvarez family',
      'Alvarez family (conflict)',
    ]);
  });

  test('keeps its saved edits when its file is replaced before it closes', async () => {
    const { device, session, map } = await openFamilyMap(location);
    session.recordEdit(setNotes(map, 'mine'));
    await session.flush();
    device.fileSystem.writeBytes(path, zipMap(setNotes(map, 'theirs')));
    await session.close();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine', 'theirs']);
  });

  test('makes no conflict copy if it was only viewed', async () => {
    const { device, session, map } = await openFamilyMap(location);
    device.fileSystem.writeBytes(path, zipMap(setNotes(map, 'theirs')));
    session.recordViewport({ x: 10, y: 10, zoom: 2 });
    await session.close();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['theirs']);
  });

  test('sees no conflict in a new modification time', async () => {
    const { device, session, map } = await openFamilyMap(location);
    device.fileSystem.writeBytes(path, device.fileSystem.readBytes(path));
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine']);
  });

  test('follows a rename in the file browser', async () => {
    const { device, session, map } = await openFamilyMap(location);
    const newPath = path.replace('Alvarez family', 'Intake');
    await device.fileSystem.moveFile(path, newPath);
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    expect(device.listEntries()).toMatchObject([{ fileName: 'Intake.ecomap' }]);
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine']);
  });

  test('keeps its edits when its file is deleted elsewhere', async () => {
    const { device, session, map } = await openFamilyMap(location);
    await device.fileSystem.deletePath(path);
    session.recordEdit(setNotes(map, 'mine'));
    await session.close();
    expect(device.readStoredMaps().map(getNotes)).toEqual(['mine']);
  });
});

test('two devices that edit one cloud map end with the same two versions', async () => {
  const { device, key, session, map } = await openFamilyMap('cloud');
  const otherDevice = await device.relaunch();
  const otherSession = await otherDevice.library.openMap(key);
  async function syncDrive(source, destination) {
    for (const path of source.listFiles('/cloud')) {
      destination.fileSystem.writeBytes(
        path,
        source.fileSystem.readBytes(path),
      );
    }
    await destination.library.refresh();
  }
  session.recordEdit(setNotes(map, 'mine'));
  await session.flush();
  await syncDrive(device, otherDevice);
  otherSession.recordEdit(setNotes(map, 'theirs'));
  await otherSession.close();
  await syncDrive(otherDevice, device);
  await session.close();
  expect(device.readStoredMaps().map(getNotes)).toEqual(['theirs', 'mine']);
  expect(otherDevice.readStoredMaps()).toEqual(device.readStoredMaps());
});

test.each([
  'Alvarez family (conflict) 2.ecomap',
  'Alvarez family (Rosa’s conflicted copy 2027-01-11).ecomap',
  'Alvarez family.sync-conflict-20270111-101500-ABCDEFG.ecomap',
])('%s is a conflict copy', async fileName => {
  const { device } = await openFamilyMap();
  await device.fileSystem.copyFile(LOCAL_PATH, `/documents/${fileName}`);
  await device.library.refresh();
  expect(
    device.listEntries().filter(entry => entry.isConflictCopy),
  ).toMatchObject([{ title: 'Alvarez family (conflict)', fileName }]);
});

test('a title that ends in "(conflict)" is not a conflict copy', async () => {
  const { device, key } = await openFamilyMap();
  await device.library.renameMap(key, 'Siblings (conflict)');
  expect(device.listEntries()).toMatchObject([
    { title: 'Siblings (conflict)', isConflictCopy: false },
  ]);
});
