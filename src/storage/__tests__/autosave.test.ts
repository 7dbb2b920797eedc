/** @jest-environment node */
import {
  createTitledMap,
  getNotes,
  LOCAL_PATH,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import { TestDevice, zipMap } from '../../../dev/testing/TestDevice';
import { updateDetails } from '../../domain/edits/mapEdits';
import { LIMITS } from '../../domain/limits';
import { RETRY_DELAY_MS } from '../autosave/Autosaver';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 1, 1) }));

describe('autosave', () => {
  test('writes the file 1 s after the last edit', async () => {
    const { device, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'first'));
    await jest.advanceTimersByTimeAsync(600);
    session.recordEdit(setNotes(map, 'second'));
    await jest.advanceTimersByTimeAsync(999);
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('');
    await jest.advanceTimersByTimeAsync(1);
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('second');
  });

  test('waits while a pointer is down', async () => {
    const { session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'edited'));
    session.setPointerDown(true);
    await jest.advanceTimersByTimeAsync(5000);
    expect(session.saveStatus.getValue()).toBe('saving');
    session.setPointerDown(false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(session.saveStatus.getValue()).toBe('saved');
  });

  test('saves at once when the library is flushed', async () => {
    const { device, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'edited'));
    session.setPointerDown(true);
    await device.library.flush();
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('edited');
  });

  test('is not "saved" while an edit made during the save is unwritten', async () => {
    const { device, session, map } = await openFamilyMap();
    device.renderThumbnail = () => {
      session.recordEdit(setNotes(map, 'second'));
      return '';
    };
    session.recordEdit(setNotes(map, 'first'));
    await session.flush();
    expect(session.saveStatus.getValue()).toBe('saving');
  });

  test('saves an edit that arrives after close', async () => {
    const { device, session, map } = await openFamilyMap();
    await session.close();
    session.recordEdit(setNotes(map, 'late'));
    await jest.advanceTimersByTimeAsync(0);
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('late');
  });

  test('saves although the thumbnail cannot be rendered', async () => {
    const { device, session, map } = await openFamilyMap();
    device.renderThumbnail = () => {
      throw new Error('No surface');
    };
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    expect(getNotes(device.readMapFile(LOCAL_PATH))).toBe('edited');
  });

  test('sets updatedAt to the time of the edit', async () => {
    const { device, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    expect(device.listEntries()[0].updatedAt).toBe('2027-02-01T00:00:00.000Z');
  });

  test('renames the file with the title and keeps saving to it', async () => {
    const { device, key, session, map } = await openFamilyMap();
    const renamedMap = updateDetails(map, { title: 'Rosa' });
    session.recordEdit(renamedMap);
    await session.flush();
    session.recordEdit(setNotes(renamedMap, 'edited'));
    await session.close();
    expect(device.listEntries()).toMatchObject([
      { key, fileName: 'Rosa.ecomap' },
    ]);
    expect(device.readStoredMaps().map(getNotes)).toEqual(['edited']);
  });

  test('leaves no log or temporary file after close', async () => {
    const { device, key, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    expect([
      ...device.listFiles('/private'),
      ...device.listFiles('/cache'),
    ]).toEqual(['/private/index.json', `/private/thumbnails/${key}.png`]);
  });
});

describe('viewing', () => {
  test('does not rewrite the file', async () => {
    const { device, session, map } = await openFamilyMap();
    const before = await device.fileSystem.getFileInfo(LOCAL_PATH);
    session.recordViewport({ x: 50, y: 60, zoom: 2 });
    session.recordEdit({ ...map, viewport: { x: 1, y: 1, zoom: 1 } });
    await session.close();
    expect(await device.fileSystem.getFileInfo(LOCAL_PATH)).toEqual(before);
  });

  test('restores the viewport at the next launch', async () => {
    const { device, key, session } = await openFamilyMap();
    session.recordViewport({ x: 50, y: 60, zoom: 2 });
    await session.close();
    const { initialMap } = await (await device.relaunch()).library.openMap(key);
    expect(initialMap.viewport).toEqual({ x: 50, y: 60, zoom: 2 });
  });

  test('keeps the viewport of a map that is opened before it is indexed', async () => {
    const device = new TestDevice();
    device.fileSystem.writeBytes(LOCAL_PATH, zipMap(createTitledMap('A')));
    // The first library call lists the files without reading them.
    await device.library.createBackupArchive();
    const [{ key }] = device.listEntries();
    const session = await device.library.openMap(key);
    session.recordViewport({ x: 50, y: 60, zoom: 2 });
    await session.close();
    await device.library.refresh();
    const { initialMap } = await device.library.openMap(key);
    expect(initialMap.viewport).toEqual({ x: 50, y: 60, zoom: 2 });
  });

  test('stores only a viewport that import accepts', async () => {
    const { device, session, map } = await openFamilyMap();
    session.recordViewport({ x: 1e9, y: 0, zoom: 4.2 });
    session.recordViewport({ x: NaN, y: 0, zoom: 1 });
    session.recordEdit(setNotes(map, 'edited'));
    await session.close();
    expect(device.readMapFile(LOCAL_PATH).viewport).toEqual({
      x: LIMITS.coordinate,
      y: 0,
      zoom: 4,
    });
  });
});

describe('a full disk', () => {
  async function failSave() {
    const scenario = await openFamilyMap();
    scenario.device.fileSystem.isDiskFull = true;
    scenario.session.recordEdit(setNotes(scenario.map, 'edited'));
    await scenario.session.close();
    return scenario;
  }

  test('keeps the previous file', async () => {
    const { device, map } = await failSave();
    expect(device.readStoredMaps()).toEqual([map]);
  });

  test('is reported once, however many retries fail', async () => {
    const { device, session } = await failSave();
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);
    expect(session.saveStatus.getValue()).toBe('failed');
    expect(device.notices).toEqual(['saveFailed']);
  });

  test('is retried after close until the save succeeds', async () => {
    const { device, session } = await failSave();
    await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);
    device.fileSystem.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(session.saveStatus.getValue()).toBe('saved');
    expect(device.readStoredMaps().map(getNotes)).toEqual(['edited']);
  });

  test('shows the unsaved edits when the map is opened again', async () => {
    const { device, key } = await failSave();
    expect(getNotes((await device.library.openMap(key)).initialMap)).toBe(
      'edited',
    );
  });

  test('shares the unsaved edits', async () => {
    const { device, key } = await failSave();
    device.fileSystem.isDiskFull = false;
    const path = await device.library.createShareCopy(key, {
      includeReviews: true,
    });
    expect(getNotes(device.readMapFile(path))).toBe('edited');
  });

  test('does not bring back a map that was deleted meanwhile', async () => {
    const { device, key } = await failSave();
    await device.library.deleteMap(key);
    device.fileSystem.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect((await device.relaunch()).listEntries()).toEqual([]);
  });
});

describe('a map that import would refuse', () => {
  test.each([
    [
      'a position that is not a number',
      map => ({ nodes: map.nodes.map(node => ({ ...node, x: NaN })) }),
    ],
    ['a dangling connection', map => ({ nodes: map.nodes.slice(1) })],
    ['a repeated id', map => ({ nodes: [...map.nodes, map.nodes[0]] })],
    ['an empty title', () => ({ title: '' })],
    ['too many bytes', () => ({ extra: 'x'.repeat(LIMITS.mapJsonBytes) })],
  ])('is not written when it has %s', async (_name, createChanges) => {
    const { device, session, map } = await openFamilyMap();
    session.recordEdit({ ...map, ...createChanges(map) });
    await session.flush();
    expect(device.notices).toEqual(['saveRefused']);
    expect(device.readStoredMaps()).toEqual([map]);
  });

  test('saves again after an undo', async () => {
    const { session, map } = await openFamilyMap();
    session.recordEdit({ ...map, title: '' });
    await session.flush();
    session.recordEdit(map);
    await jest.advanceTimersByTimeAsync(1000);
    expect(session.saveStatus.getValue()).toBe('saved');
  });
});
