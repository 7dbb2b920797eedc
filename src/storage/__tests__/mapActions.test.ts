/** @jest-environment node */
import { strFromU8, strToU8 } from 'fflate';
import {
  createTitledMap,
  openFamilyMap,
  setNotes,
} from '../../../dev/testing/storageScenarios';
import {
  describeThumbnail,
  launchDevice,
  TestDevice,
  unzipFiles,
  zipFiles,
} from '../../../dev/testing/TestDevice';
import { deleteNode } from '../../domain/edits/nodeEdits';
import { deleteReview, startReview } from '../../domain/edits/reviewEdits';
import { saveExport } from '../../export/exportFiles';

beforeEach(() => jest.useFakeTimers());

describe('renaming', () => {
  test('can change only the letter case', async () => {
    const { device, key, session } = await openFamilyMap();
    await session.close();
    await device.library.renameMap(key, 'ALVAREZ FAMILY');
    expect(device.listFiles('/documents')).toEqual([
      '/documents/ALVAREZ FAMILY.ecomap',
    ]);
  });

  test('adds no number to a name that is listed in decomposed form', async () => {
    const device = await launchDevice();
    const key = await device.library.createMap(createTitledMap('García'));
    const bytes = device.fileSystem.readBytes('/documents/García.ecomap');
    await device.fileSystem.deletePath('/documents/García.ecomap');
    device.fileSystem.writeBytes(
      '/documents/García.ecomap'.normalize('NFD'),
      bytes,
    );
    await device.library.renameMap(key, 'GARCÍA');
    expect(device.listFiles('/documents')).toEqual([
      '/documents/GARCÍA.ecomap',
    ]);
  });

  test('rejects and changes nothing on a full disk', async () => {
    const { device, key, session, map } = await openFamilyMap();
    await session.close();
    device.fileSystem.isDiskFull = true;
    await expect(device.library.renameMap(key, 'Rosa')).rejects.toThrow(
      'ENOSPC',
    );
    expect(device.readStoredMaps()).toEqual([map]);
  });
});

describe('duplicating', () => {
  test('gives the copy its own id', async () => {
    const { device, key, map } = await openFamilyMap();
    await device.library.duplicateMap(key);
    const copy = device.readMapFile('/documents/Alvarez family copy.ecomap');
    expect(copy.id).not.toBe(map.id);
    expect(copy.nodes).toEqual(
      map.nodes.map(node => ({ ...node, mapId: copy.id })),
    );
  });

  test('keeps the title within its limit', async () => {
    const device = await launchDevice();
    await device.library.duplicateMap(
      await device.library.createMap(createTitledMap('😀'.repeat(80))),
    );
    expect((await device.relaunch()).listTitles()).toContain(
      `${'😀'.repeat(75)} copy`,
    );
  });
});

test.each([false, true])(
  'deleting leaves nothing of a map (isDiskFull: %s)',
  async isDiskFull => {
    const { device, key, session, map } = await openFamilyMap();
    session.recordEdit(setNotes(map, 'edited'));
    await device.library.createShareCopy(key, { includeReviews: true });
    await device.library.createBackupArchive();
    await saveExport(device.fileSystem, 'Alvarez family.svg', {
      content: '<svg/>',
      encoding: 'utf8',
    });
    device.fileSystem.isDiskFull = isDiskFull;
    await device.library.deleteMap(key);
    await jest.runAllTimersAsync();
    const contents = await Promise.all(
      device
        .listFiles('')
        .map(path => device.fileSystem.readFile(path, 'utf8')),
    );
    expect(contents).toEqual(isDiskFull ? [] : ['{"version":1,"records":[]}']);
  },
);

test('a deleted review is in no file once its map is closed', async () => {
  const { device, session, map } = await openFamilyMap();
  const reviewedMap = deleteNode(
    startReview(map, 'review', '2027-06-01'),
    'carmen',
  );
  session.recordEdit(reviewedMap);
  await session.flush();
  session.recordEdit(deleteReview(reviewedMap, 'review'));
  await session.close();
  const contents = device.listFiles('').map(path => {
    const bytes = device.fileSystem.readBytes(path);
    return path.endsWith('.ecomap') ? unzipFiles(bytes) : strFromU8(bytes);
  });
  expect(JSON.stringify(contents)).not.toMatch(/carmen/i);
});

describe('sharing', () => {
  async function launchWithReview() {
    const device = new TestDevice();
    const earlierMap = startReview(
      createTitledMap('A'),
      'review',
      '2027-06-01',
    );
    const map = deleteNode(earlierMap, 'carmen');
    device.fileSystem.writeBytes(
      '/documents/A.ecomap',
      zipFiles({
        'map.json': JSON.stringify(map),
        'map.json.bak': JSON.stringify(earlierMap),
        'thumb.png': describeThumbnail(earlierMap),
      }),
    );
    await device.launch();
    return { device, map, key: device.listEntries()[0].key };
  }

  test('without reviews holds nothing of an earlier state', async () => {
    const { device, key, map } = await launchWithReview();
    const path = await device.library.createShareCopy(key, {
      includeReviews: false,
    });
    expect(device.readMapFile(path)).toEqual({ ...map, reviews: undefined });
    expect(
      JSON.stringify(unzipFiles(device.fileSystem.readBytes(path))),
    ).not.toMatch(/carmen/i);
  });

  test('with reviews holds the whole map', async () => {
    const { device, key, map } = await launchWithReview();
    const path = await device.library.createShareCopy(key, {
      includeReviews: true,
    });
    expect(device.readMapFile(path)).toEqual(map);
  });

  test('leaves a copy in the cache until the next launch', async () => {
    const { device, key } = await launchWithReview();
    const path = await device.library.createShareCopy(key, {
      includeReviews: true,
    });
    expect(device.listFiles('/cache')).toEqual([path]);
    expect((await device.relaunch()).listFiles('/cache')).toEqual([]);
  });

  test('all maps includes an unreadable file', async () => {
    const { device } = await launchWithReview();
    device.fileSystem.writeBytes('/documents/Old.ecomap', strToU8('damaged'));
    await device.library.refresh();
    const files = unzipFiles(
      device.fileSystem.readBytes(await device.library.createBackupArchive()),
    );
    expect(Object.keys(files).sort()).toEqual(['A.ecomap', 'Old.ecomap']);
  });

  test('all maps is refused while the drive that holds one is unavailable', async () => {
    const { device } = await openFamilyMap('cloud');
    device.cloudDrive.setStatus('unavailable');
    await device.library.refresh();
    await expect(device.library.createBackupArchive()).rejects.toThrow(
      'cloud drive',
    );
  });

  test('all maps is refused while one is downloading', async () => {
    const { device, session } = await openFamilyMap('cloud');
    await session.close();
    device.cloudDrive.setDownloaded('Alvarez family.ecomap', false);
    await device.library.refresh();
    await expect(device.library.createBackupArchive()).rejects.toThrow(
      'still downloading',
    );
  });
});
