/** @jest-environment node */
import { strToU8 } from 'fflate';
import {
  getNotes,
  LOCAL_PATH,
  logEdit,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { TestDevice, zipMap } from '../../../dev/testing/TestDevice';
import { addInkStroke } from '../../domain/edits/annotationEdits';
import { updateDetails } from '../../domain/edits/mapEdits';
import { moveNode } from '../../domain/edits/nodeEdits';

beforeEach(() => jest.useFakeTimers());

function getLogPath(device) {
  return device.listFiles('/private').find(path => path.endsWith('.jsonl'));
}

describe('the recovery log', () => {
  test('restores an edit made 100 ms before a kill', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'edited'));
    expect((await device.relaunch()).readStoredMaps().map(getNotes)).toEqual([
      'edited',
    ]);
  });

  test('ignores an incomplete last line', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'first'));
    await logEdit(session, setNotes(map, 'second'));
    const path = getLogPath(device);
    device.fileSystem.writeBytes(
      path,
      device.fileSystem.readBytes(path).slice(0, -5),
    );
    expect((await device.relaunch()).readStoredMaps().map(getNotes)).toEqual([
      'first',
    ]);
  });

  test('includes the edit of a failed append in the next one', async () => {
    const { device, session, map } = await openFamilyMap();
    const firstMap = setNotes(map, 'first');
    device.fileSystem.isDiskFull = true;
    await logEdit(session, firstMap);
    device.fileSystem.isDiskFull = false;
    await logEdit(session, updateDetails(firstMap, { author: 'J. Okafor' }));
    const [storedMap] = (await device.relaunch()).readStoredMaps();
    expect([getNotes(storedMap), storedMap.author]).toEqual([
      'first',
      'J. Okafor',
    ]);
  });

  test('restores the edits up to one that import would refuse', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'valid'));
    await logEdit(session, { ...map, title: '' });
    expect((await device.relaunch()).readStoredMaps().map(getNotes)).toEqual([
      'valid',
    ]);
  });

  test('waits for free space', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'edited'));
    const nextDevice = new TestDevice(device.captureState());
    nextDevice.fileSystem.isDiskFull = true;
    await nextDevice.launch();
    nextDevice.fileSystem.isDiskFull = false;
    const { initialMap } = await nextDevice.library.openMap(
      nextDevice.listEntries()[0].key,
    );
    expect(getNotes(initialMap)).toBe('edited');
  });

  test('is deleted with its map before it could be replayed', async () => {
    const { device, key, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'edited'));
    const nextDevice = new TestDevice(device.captureState());
    nextDevice.fileSystem.isDiskFull = true;
    await nextDevice.launch();
    await nextDevice.library.deleteMap(key);
    expect((await nextDevice.relaunch()).listEntries()).toEqual([]);
  });

  test('becomes a conflict copy if the file has changed since', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'mine'));
    device.fileSystem.writeBytes(LOCAL_PATH, zipMap(setNotes(map, 'theirs')));
    const nextDevice = await device.relaunch();
    expect(getNotes(nextDevice.readMapFile(LOCAL_PATH))).toBe('theirs');
    expect(
      getNotes(
        nextDevice.readMapFile('/documents/Alvarez family (conflict).ecomap'),
      ),
    ).toBe('mine');
  });

  test('makes no conflict copy if all of it was saved', async () => {
    const { device, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'mine'));
    await session.flush();
    device.fileSystem.writeBytes(LOCAL_PATH, zipMap(setNotes(map, 'theirs')));
    expect((await device.relaunch()).readStoredMaps().map(getNotes)).toEqual([
      'theirs',
    ]);
  });

  test('restores the whole map beside a file that was damaged since', async () => {
    const { device, session, map } = await openFamilyMap();
    await logEdit(session, setNotes(map, 'mine'));
    device.fileSystem.writeBytes(LOCAL_PATH, strToU8('damaged'));
    const statuses = (await device.relaunch())
      .listEntries()
      .map(({ status }) => status);
    expect(statuses.sort()).toEqual(['ready', 'unreadable']);
  });

  test('does not repeat the points of a stroke that moves', async () => {
    const { device, session, map } = await openFamilyMap();
    const points = Array.from({ length: 2000 }, (_, index) => ({
      x: index,
      y: 0,
      p: 0.5,
    }));
    const inkedMap = addInkStroke(map, {
      id: 'ink',
      points,
      strokeWidth: 2,
      color: '#000000',
      anchorNodeId: 'carmen',
    });
    await logEdit(session, inkedMap);
    const getLogSize = () =>
      device.fileSystem.readBytes(getLogPath(device)).length;
    const sizeBefore = getLogSize();
    await logEdit(session, moveNode(inkedMap, 'carmen', { x: 500, y: 500 }));
    expect(getLogSize() - sizeBefore).toBeLessThan(1000);
  });
});
