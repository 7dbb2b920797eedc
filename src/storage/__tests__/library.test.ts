/** @jest-environment node */
import { strToU8 } from 'fflate';
import {
  createTitledMap,
  LOCAL_PATH,
  openFamilyMap,
} from '../../../dev/testing/storageScenarios';
import {
  describeThumbnail,
  launchDevice,
  TestDevice,
  zipFiles,
  zipMap,
} from '../../../dev/testing/TestDevice';
import { deleteNode } from '../../domain/edits/nodeEdits';

beforeEach(() => jest.useFakeTimers());

function addFiles(device, count) {
  for (let index = 0; index < count; index += 1) {
    device.fileSystem.writeBytes(
      `/documents/Map ${index}.ecomap`,
      zipMap(createTitledMap(`Map ${index}`, index)),
    );
  }
}

async function loadThumbnailText(device, key) {
  const [prefix, base64] = (await device.library.loadThumbnail(key)).split(',');
  expect(prefix).toBe('data:image/png;base64');
  return Buffer.from(base64, 'base64').toString();
}

describe('the listing', () => {
  test('is ordered by update time, whatever the time zone', async () => {
    const device = await launchDevice();
    await device.library.createMap({
      ...createTitledMap('Earlier'),
      updatedAt: '2027-01-11T12:00:00+09:00',
    });
    await device.library.createMap({
      ...createTitledMap('Later'),
      updatedAt: '2027-01-11T04:00:00Z',
    });
    expect(device.listTitles()).toEqual(['Later', 'Earlier']);
  });

  test.each(['Mateo, 14', 'Asthma clinic', 'CS-2041'])(
    'makes %s searchable',
    async text => {
      const device = await launchDevice();
      await device.library.createMap({
        ...createTitledMap('A'),
        caseReference: 'CS-2041',
      });
      expect(device.listEntries()[0].searchText).toContain(text);
    },
  );

  test('gives each title its own visible file', async () => {
    const device = await launchDevice();
    const titles = [
      'Smith 3/4: intake?',
      '..',
      '家'.repeat(80),
      'Client A',
      'client a',
      '50% #1',
    ];
    for (const title of titles) {
      await device.library.createMap(createTitledMap(title));
    }
    expect((await device.relaunch()).listTitles().sort()).toEqual(
      titles.sort(),
    );
  });

  test('ignores hidden files, other files and directories', async () => {
    const device = await launchDevice();
    for (const name of ['._A.ecomap', 'notes.txt', 'B.ecomap/map.json']) {
      device.fileSystem.writeBytes(`/documents/${name}`, strToU8('x'));
    }
    await device.library.createMap(createTitledMap('B'));
    await device.library.refresh();
    expect(device.listEntries()).toMatchObject([{ fileName: 'B 2.ecomap' }]);
  });

  test('follows a copy, a replacement and a deletion in the file browser', async () => {
    const device = await launchDevice();
    addFiles(device, 2);
    await device.library.refresh();
    await device.fileSystem.copyFile(
      '/documents/Map 0.ecomap',
      '/documents/Copy.ECOMAP',
    );
    device.fileSystem.writeBytes(
      '/documents/Map 0.ecomap',
      zipMap(createTitledMap('New')),
    );
    await device.fileSystem.deletePath('/documents/Map 1.ecomap');
    await device.library.refresh();
    expect(device.listTitles()).toEqual(['New', 'Map 0']);
  });

  test('reports a directory that cannot be listed', async () => {
    const device = await launchDevice();
    device.fileSystem.listDirectory = () => Promise.reject(new Error('EIO'));
    await device.library.refresh();
    expect(device.library.state.getValue().status).toBe('failed');
  });

  test('does not call a cloud file damaged because the disk is full', async () => {
    const device = await launchDevice('cloud');
    device.fileSystem.isDiskFull = true;
    device.cloudDrive.receiveDocument('A.ecomap', zipMap(createTitledMap('A')));
    await device.library.refresh();
    expect(device.listEntries()[0].errorMessage).toContain('free space');
    device.fileSystem.isDiskFull = false;
    await device.library.refresh();
    expect(device.listEntries()[0].status).toBe('ready');
  });
});

describe('the index', () => {
  test('publishes the newest of 500 maps before it reads the rest', async () => {
    const device = new TestDevice();
    addFiles(device, 500);
    const readyTitleLists = [];
    device.library.state.subscribe(() =>
      readyTitleLists.push(
        device
          .listEntries()
          .filter(({ status }) => status === 'ready')
          .map(({ title }) => title),
      ),
    );
    await device.library.refresh();
    expect(readyTitleLists.find(titles => titles.length > 0)).toEqual([
      'Map 499',
      'Map 498',
      'Map 497',
      'Map 496',
    ]);
    expect(readyTitleLists.pop()).toHaveLength(500);
  });

  test('lets a later launch unzip only the file whose content changed', async () => {
    const device = new TestDevice();
    addFiles(device, 5);
    await device.launch();
    const touchedPath = '/documents/Map 0.ecomap';
    device.fileSystem.writeBytes(
      touchedPath,
      device.fileSystem.readBytes(touchedPath),
    );
    device.fileSystem.writeBytes(
      '/documents/Map 1.ecomap',
      zipMap(createTitledMap('New')),
    );
    const nextDevice = new TestDevice(device.captureState());
    const listEntries = jest.spyOn(nextDevice.archiver, 'listEntries');
    await nextDevice.launch();
    expect(listEntries.mock.calls).toEqual([['/documents/Map 1.ecomap']]);
  });

  test('is rebuilt when it is damaged', async () => {
    const { device } = await openFamilyMap();
    device.fileSystem.writeBytes('/private/index.json', strToU8('{"vers'));
    expect((await device.relaunch()).listTitles()).toEqual(['Alvarez family']);
  });
});

describe('an unreadable file', () => {
  async function launchWithUnreadableFile() {
    const device = new TestDevice();
    device.fileSystem.writeBytes('/documents/Old.ecomap', strToU8('damaged'));
    await device.launch();
    return { device, key: device.listEntries()[0].key };
  }

  test('is listed with the cause', async () => {
    const { device } = await launchWithUnreadableFile();
    expect(device.listEntries()).toMatchObject([
      {
        status: 'unreadable',
        title: 'Old',
        errorMessage: 'It is damaged, or it is not an ecomap file.',
      },
    ]);
  });

  test('is not overwritten by a map of the same title', async () => {
    const { device } = await launchWithUnreadableFile();
    await device.library.createMap(createTitledMap('old'));
    expect(
      await device.fileSystem.readFile('/documents/Old.ecomap', 'utf8'),
    ).toBe('damaged');
  });

  test('is shared as it is', async () => {
    const { device, key } = await launchWithUnreadableFile();
    const path = await device.library.createShareCopy(key, {
      includeReviews: false,
    });
    expect(await device.fileSystem.readFile(path, 'utf8')).toBe('damaged');
  });
});

describe('a thumbnail', () => {
  test.each([
    ['no thumb.png', {}],
    ['a placeholder', { 'thumb.png': 'placeholder' }],
  ])('is rendered for a file with %s', async (_name, files) => {
    const device = new TestDevice();
    const map = createTitledMap('A');
    device.fileSystem.writeBytes(
      '/documents/A.ecomap',
      zipFiles({ 'map.json': JSON.stringify(map), ...files }),
    );
    await device.launch();
    expect(await loadThumbnailText(device, device.listEntries()[0].key)).toBe(
      describeThumbnail(map),
    );
  });

  test('follows a file that is replaced', async () => {
    const { device, key, map } = await openFamilyMap();
    const { contentVersion } = device.listEntries()[0];
    const newMap = deleteNode(map, 'carmen');
    device.fileSystem.writeBytes(LOCAL_PATH, zipMap(newMap));
    await device.library.refresh();
    expect(device.listEntries()[0].contentVersion).not.toBe(contentVersion);
    expect(await loadThumbnailText(device, key)).toBe(
      describeThumbnail(newMap),
    );
  });
});
