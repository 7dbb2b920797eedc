import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { FontWeight } from '../../constants/theme';
import { fontNames } from '../../constants/theme';
import type { FontLoader } from '../FontLoader';

/** Reads the file that the native project bundles for <Text>. */
async function readFont(weight: FontWeight): Promise<Uint8Array> {
  const fileName = `${fontNames[weight]}.ttf`;
  const base64 =
    Platform.OS === 'ios'
      ? await readFile(`${MainBundlePath}/${fileName}`, 'base64')
      : await readFileAssets(`fonts/${fileName}`, 'base64');
  return toByteArray(base64);
}

export function createFontLoader(): FontLoader {
  return {
    async loadFonts() {
      const [regular, medium, semiBold] = await Promise.all([
        readFont(400),
        readFont(500),
        readFont(600),
      ]);
      return {
        inter: { 400: regular, 500: medium, 600: semiBold },
        fallbacks: [],
      };
    },
  };
}
