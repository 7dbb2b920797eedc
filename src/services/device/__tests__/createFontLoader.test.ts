import fs from 'node:fs';
import { Platform } from 'react-native';
import { nativeModules } from '../../../../dev/testing/nativeModules';
import { createFontLoader } from '../createFontLoader';

const nativeFs = nativeModules.ReactNativeFs;

beforeEach(() => {
  // Xcode copies the fonts to the bundle's root; Gradle takes src/assets as a whole.
  nativeFs.readFile.mockImplementation(async path =>
    fs.readFileSync(path.replace('/bundle', 'src/assets/fonts'), 'base64'),
  );
  nativeFs.readFileAssets.mockImplementation(async path =>
    fs.readFileSync('src/assets/' + path, 'base64'),
  );
});

test.each(['ios', 'android'])(
  'loads the bundled font on %s',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { inter } = await createFontLoader().loadFonts();
    const expected = fs.readFileSync('src/assets/fonts/Inter-SemiBold.ttf');
    expect(expected.equals(inter[600])).toBe(true);
  },
);
