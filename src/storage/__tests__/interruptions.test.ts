/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import {
  CLOUD_PATH,
  createTitledMap,
  getNotes,
  LOCAL_PATH,
  LOCATIONS,
  logEdit,
  MAP_PATHS,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import {
  launchDevice,
  TestDevice,
  zipMap,
} from '../../../dev/testing/TestDevice';
import { updateDetails } from '../../domain/edits/mapEdits';

beforeEach(() => jest.useFakeTimers());

/** Launches from each state, checks that nothing temporary remains, and calls check. */
async function checkEachLaunch(states, check) {
  expect(states.length).toBeGreaterThan(10);
  for (const state of states) {
    const device = await new TestDevice(state).launch();
    const otherPaths = [
      ...device.listFiles('/private'),
      ...device.listFiles('/cache'),
    ];
    expect(
      otherPaths.filter(path => !/index\.json$|\.png$/.test(path)),
    ).toEqual([]);
    check(device);
  }
}

describe.each(LOCATIONS)(
  'a crash at each file operation, with %s storage,',
  location => {
    test('of a save keeps one map, with the edit', async () => {
      const { device, session, map } = await openFamilyMap(location);
      await logEdit(session, setNotes(map, 'edited'));
      const states = await device.captureCrashStates(() => session.close());
      await checkEachLaunch(states, nextDevice => {
        expect(nextDevice.listEntries()).toMatchObject([
          { title: map.title, status: 'ready', location },
        ]);
        expect(nextDevice.readStoredMaps().map(getNotes)).toEqual(['edited']);
      });
    });

    test('of a save that changes the title keeps one map, renamed', async () => {
      const { device, session, map } = await openFamilyMap(location);
      await logEdit(session, updateDetails(map, { title: 'Rosa' }));
      const states = await device.captureCrashStates(() => session.close());
      await checkEachLaunch(states, nextDevice =>
        expect(nextDevice.listEntries()).toMatchObject([
          { title: 'Rosa', fileName: 'Rosa.ecomap' },
        ]),
      );
    });

    test('of a rename keeps one map, with the old or the new name', async () => {
      const { device, key, session } = await openFamilyMap(location);
      await session.close();
      const states = await device.captureCrashStates(() =>
        device.library.renameMap(key, 'Rosa'),
      );
      const outcomes = new Set();
      await checkEachLaunch(states, nextDevice =>
        outcomes.add(
          nextDevice
            .listEntries()
            .map(({ title, fileName }) => `${title}: ${fileName}`)
            .join(),
        ),
      );
      expect([...outcomes]).toEqual([
        'Alvarez family: Alvarez family.ecomap',
        'Rosa: Rosa.ecomap',
      ]);
    });

    test('of a creation leaves no map or the complete one', async () => {
      const device = await launchDevice(location);
      const states = await device.captureCrashStates(() =>
        device.library.createMap(createFamilyMap()),
      );
      const outcomes = new Set();
      await checkEachLaunch(states, nextDevice =>
        outcomes.add(
          nextDevice
            .listEntries()
            .map(({ status }) => status)
            .join(),
        ),
      );
      expect([...outcomes]).toEqual(['', 'ready']);
    });

    test('of a storage switch keeps each map once, in the chosen location', async () => {
      const device = await launchDevice(location);
      const maps = [createTitledMap('A'), createTitledMap('B')];
      for (const map of maps) {
        await device.library.createMap(map);
      }
      const states = await device.captureCrashStates(() =>
        device.library.switchStorage(location === 'local' ? 'cloud' : 'local'),
      );
      await checkEachLaunch(states, nextDevice => {
        const { storage } = nextDevice.settingsStore.getValue();
        expect(nextDevice.readStoredMaps()).toEqual(maps);
        expect(nextDevice.listEntries()).toMatchObject([
          { location: storage },
          { location: storage },
        ]);
      });
    });

    test('of a recovery that finds a conflict keeps each version once', async () => {
      const { device, session, map } = await openFamilyMap(location);
      await logEdit(session, setNotes(map, 'mine'));
      device.fileSystem.writeBytes(
        MAP_PATHS[location],
        zipMap(setNotes(map, 'theirs')),
      );
      const recoveringDevice = new TestDevice(device.captureState());
      const states = await recoveringDevice.captureCrashStates(() =>
        recoveringDevice.launch(),
      );
      await checkEachLaunch(states, nextDevice =>
        expect(nextDevice.readStoredMaps().map(getNotes)).toEqual([
          'mine',
          'theirs',
        ]),
      );
    });

    test('of the recovery itself keeps one map, with the edit', async () => {
      const { device, session, map } = await openFamilyMap(location);
      await logEdit(session, setNotes(map, 'edited'));
      const saveStates = await device.captureCrashStates(() => session.close());
      const halfWrittenState = saveStates.find(({ entries }) =>
        location === 'local'
          ? !entries.some(({ path }) => path === LOCAL_PATH)
          : entries.some(
              ({ path, bytes }) => path === CLOUD_PATH && bytes.length === 0,
            ),
      );
      const recoveringDevice = new TestDevice(halfWrittenState);
      const states = await recoveringDevice.captureCrashStates(() =>
        recoveringDevice.launch(),
      );
      await checkEachLaunch(states, nextDevice =>
        expect(nextDevice.readStoredMaps().map(getNotes)).toEqual(['edited']),
      );
    });
  },
);

describe.each(LOCATIONS)(
  'a rejection of each file operation of a save, with %s storage,',
  location => {
    const METHOD_NAMES = [
      'exists',
      'getFileInfo',
      'listDirectory',
      'makeDirectory',
      'readFile',
      'writeFile',
      'appendFile',
      'copyFile',
      'moveFile',
      'deletePath',
      'hashFile',
    ];

    test('ends with one map, with the edit', async () => {
      let callCount = Infinity;
      for (let failingIndex = 0; failingIndex < callCount; failingIndex += 1) {
        const { device, session, map } = await openFamilyMap(location);
        await logEdit(session, setNotes(map, 'edited'));
        let callIndex = 0;
        for (const name of METHOD_NAMES) {
          const method = device.fileSystem[name].bind(device.fileSystem);
          device.fileSystem[name] = (...parameters) =>
            callIndex++ === failingIndex
              ? Promise.reject(new Error('EIO'))
              : method(...parameters);
        }
        await session.close();
        callCount = callIndex;
        await jest.runAllTimersAsync();
        expect(
          (await device.relaunch()).readStoredMaps().map(getNotes),
        ).toEqual(['edited']);
      }
    });
  },
);
