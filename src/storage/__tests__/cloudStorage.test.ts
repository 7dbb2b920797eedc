/** @jest-environment node */
import { strToU8 } from 'fflate';
import {
  CLOUD_PATH,
  createTitledMap,
  getNotes,
  LOCAL_PATH,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import {
  launchDevice,
  TestDevice,
  zipMap,
} from '../../../dev/testing/TestDevice';

beforeEach(() => jest.useFakeTimers());

async function launchWithMaps(location?) {
  const device = await launchDevice(location);
  await device.library.createMap(createTitledMap('A'));
  await device.library.createMap(createTitledMap('B'));
  return device;
}

describe('switching storage', () => {
  test('reports its progress', async () => {
    const { library } = await launchWithMaps();
    const values = new Set();
    library.state.subscribe(() =>
      values.add(library.state.getValue().transferProgress),
    );
    await library.switchStorage('cloud');
    expect([...values]).toEqual([
      null,
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
    expect(library.state.getValue().transferProgress).toBeNull();
  });

  test('overwrites no file of the same name', async () => {
    const device = await launchWithMaps();
    device.cloudDrive.receiveDocument('a.ecomap', zipMap(createTitledMap('a')));
    await device.library.switchStorage('cloud');
    expect(device.listFiles('/cloud')).toEqual([
      '/cloud/A 2.ecomap',
      '/cloud/B.ecomap',
      '/cloud/a.ecomap',
    ]);
  });

  test('moves an unreadable file as it is', async () => {
    const device = await launchDevice();
    device.fileSystem.writeBytes('/documents/Old.ecomap', strToU8('damaged'));
    await device.library.switchStorage('cloud');
    expect(await device.fileSystem.readFile('/cloud/Old.ecomap', 'utf8')).toBe(
      'damaged',
    );
  });

  test('keeps a source whose copy reads back differently', async () => {
    const device = await launchWithMaps();
    const { cloudDrive, fileSystem } = device;
    const createDocument = cloudDrive.createDocument.bind(cloudDrive);
    cloudDrive.createDocument = async (name, sourcePath) => {
      const document = await createDocument(name, sourcePath);
      cloudDrive.receiveDocument(
        name,
        fileSystem.readBytes(sourcePath).slice(0, 100),
      );
      return document;
    };
    await expect(device.library.switchStorage('cloud')).rejects.toThrow(
      'expectedHash',
    );
    await device.library.refresh();
    expect(device.listEntries()).toMatchObject([
      { location: 'local' },
      { location: 'local' },
    ]);
  });

  test('finishes at a later refresh once the drive has space', async () => {
    const device = await launchWithMaps();
    device.cloudDrive.isFull = true;
    await expect(device.library.switchStorage('cloud')).rejects.toThrow(
      'no space',
    );
    device.cloudDrive.isFull = false;
    await device.library.refresh();
    expect(device.listEntries()).toMatchObject([
      { location: 'cloud' },
      { location: 'cloud' },
    ]);
  });

  test('makes no further copies of a source that cannot be deleted', async () => {
    const device = await launchDevice('cloud');
    await device.library.createMap(createTitledMap('A'));
    device.cloudDrive.deleteDocument = () =>
      Promise.reject(new Error('EACCES'));
    await device.library.switchStorage('local');
    await device.library.refresh();
    await device.library.refresh();
    expect(device.listFiles('/documents')).toEqual(['/documents/A.ecomap']);
  });

  test.each([
    ['decomposes', name => name.normalize('NFD')],
    ['changes', name => name.replace('.ecomap', ' (1).ecomap')],
  ])(
    'deletes the source although the drive %s the name',
    async (_verb, changeName) => {
      const device = await launchDevice();
      await device.library.createMap(createTitledMap('García'));
      const { cloudDrive } = device;
      const createDocument = cloudDrive.createDocument.bind(cloudDrive);
      jest
        .spyOn(cloudDrive, 'createDocument')
        .mockImplementationOnce((name, path) =>
          createDocument(changeName(name), path),
        );
      await device.library.switchStorage('cloud');
      await device.library.refresh();
      expect(device.readStoredMaps()).toHaveLength(1);
    },
  );

  test('moves nothing if the setting cannot be stored', async () => {
    const device = await launchWithMaps();
    device.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    await expect(device.library.switchStorage('cloud')).rejects.toThrow(
      'ENOSPC',
    );
    await device.library.refresh();
    expect(device.listFiles('/cloud')).toEqual([]);
  });

  test('refuses an unavailable drive', async () => {
    const device = await launchWithMaps();
    device.cloudDrive.setStatus('unavailable');
    await expect(device.library.switchStorage('cloud')).rejects.toThrow(
      'unavailable',
    );
    expect(device.settingsStore.getValue().storage).toBe('local');
  });

  test('can leave a revoked drive, whose maps stay there', async () => {
    const device = await launchWithMaps('cloud');
    device.cloudDrive.setStatus('revoked');
    await device.library.switchStorage('local');
    expect((await device.relaunch()).listFiles('/cloud')).toHaveLength(2);
  });

  test('moves a document to the device when its download ends', async () => {
    const device = await launchWithMaps('cloud');
    device.cloudDrive.setDownloaded('A.ecomap', false);
    await device.library.switchStorage('local');
    expect(device.listFiles('/cloud')).toEqual(['/cloud/A.ecomap']);
    device.cloudDrive.setDownloaded('A.ecomap', true);
    await jest.runAllTimersAsync();
    expect(device.listFiles('/documents')).toHaveLength(2);
  });

  test('leaves later cloud documents alone once the maps are on the device', async () => {
    const device = await launchWithMaps('cloud');
    await device.library.switchStorage('local');
    device.cloudDrive.receiveDocument('C.ecomap', zipMap(createTitledMap('C')));
    expect((await device.relaunch()).listTitles()).toEqual(['A', 'B']);
  });

  test('takes an open map along', async () => {
    const { device, session, map } = await openFamilyMap();
    await device.library.switchStorage('cloud');
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    expect(device.listFiles('/documents')).toEqual([]);
    expect(getNotes(device.readMapFile(CLOUD_PATH))).toBe('edited');
  });
});

describe('the cloud listing', () => {
  test('shows a document as downloading until it arrives', async () => {
    const device = await launchDevice('cloud');
    device.cloudDrive.setDownloaded('New.ecomap', false);
    device.cloudDrive.receiveDocument(
      'New.ecomap',
      zipMap(createTitledMap('Client')),
    );
    await jest.runAllTimersAsync();
    expect(device.listEntries()).toMatchObject([
      { status: 'downloading', title: 'New' },
    ]);
    device.cloudDrive.setDownloaded('New.ecomap', true);
    await jest.runAllTimersAsync();
    expect(device.listEntries()).toMatchObject([
      { status: 'ready', title: 'Client' },
    ]);
  });

  test('counts the maps of an unavailable drive without showing them', async () => {
    const device = await launchWithMaps('cloud');
    device.cloudDrive.setStatus('unavailable');
    await device.library.refresh();
    expect(device.library.state.getValue()).toMatchObject({
      entries: [],
      unreachableCount: 2,
    });
  });

  test('keeps the known maps when it fails', async () => {
    const device = await launchWithMaps('cloud');
    device.cloudDrive.listDocuments = () =>
      Promise.reject(new Error('Timeout'));
    await device.library.refresh();
    expect(device.listTitles()).toEqual(['A', 'B']);
  });

  test('is not shown as an empty library when it fails', async () => {
    const device = await launchDevice('cloud');
    device.cloudDrive.listDocuments = () =>
      Promise.reject(new Error('Timeout'));
    await device.library.refresh();
    expect(device.library.state.getValue().status).toBe('failed');
  });
});

describe('a drive that disappears during editing', () => {
  async function editWithoutDrive() {
    const scenario = await openFamilyMap('cloud');
    scenario.device.cloudDrive.setStatus('revoked');
    scenario.session.recordEdit(setNotes(scenario.map, 'mine'));
    await scenario.session.close();
    return scenario;
  }

  test('leaves the edits on the device, and says so', async () => {
    const { device, key } = await editWithoutDrive();
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('mine');
    expect(device.listEntries()).toMatchObject([{ key, location: 'local' }]);
    expect(device.notices).toEqual(['keptOnDevice']);
  });

  test('receives the edits when it returns, through a crash at any point', async () => {
    const { device } = await editWithoutDrive();
    const states = await device.captureCrashStates(() => {
      device.cloudDrive.setStatus('available');
      return device.library.refresh();
    });
    for (const state of states) {
      const nextDevice = await new TestDevice(state).launch();
      expect(nextDevice.listEntries()).toMatchObject([{ location: 'cloud' }]);
      expect(getNotes(nextDevice.readMapFile(CLOUD_PATH))).toBe('mine');
    }
  });

  test('keeps both versions if its own has changed meanwhile', async () => {
    const { device, map } = await editWithoutDrive();
    device.cloudDrive.receiveDocument(
      'Alvarez family.ecomap',
      zipMap(setNotes(map, 'theirs')),
    );
    const nextDevice = await device.relaunch();
    expect(getNotes(nextDevice.readMapFile(CLOUD_PATH))).toBe('theirs');
    expect(
      getNotes(
        nextDevice.readMapFile('/cloud/Alvarez family (conflict).ecomap'),
      ),
    ).toBe('mine');
  });

  test('does not stop a new map', async () => {
    const { device } = await editWithoutDrive();
    await device.library.createMap(createTitledMap('New'));
    expect(device.readMapFile('/documents/New.ecomap').title).toBe('New');
  });
});

test('a document that a full drive truncated is whole again once there is space', async () => {
  const { device, session, map } = await openFamilyMap('cloud');
  device.cloudDrive.isFull = true;
  session.recordEdit(setNotes(map, 'mine'));
  await session.close();
  expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('mine');
  device.cloudDrive.isFull = false;
  await device.library.refresh();
  expect(device.readStoredMaps().map(getNotes)).toEqual(['mine']);
});
