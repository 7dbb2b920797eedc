import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../src/constants/theme';

const LOGO_PATH = 'src/assets/logo.svg';
const IOS_ICON_PATH =
  'ios/Kithmap/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_LAYER_DP = 108;
/** Keeps the mark inside the 66 dp circle that every launcher mask shows. */
const ADAPTIVE_MARK_DP = 68;

async function generateIcons(): Promise<void> {
  const logo = fs.readFileSync(LOGO_PATH);
  const mark = Buffer.from(logo.toString().replace(/<rect [^>]*>/, ''));

  // The App Store refuses an icon with transparency; iOS rounds the corners.
  await sharp(mark)
    .flatten({ background: colors.PRIMARY })
    .toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = path.join(
      ANDROID_RESOURCE_DIRECTORY,
      `mipmap-${density}`,
    );
    const margin = ((ADAPTIVE_LAYER_DP - ADAPTIVE_MARK_DP) / 2) * scale;
    await sharp(logo)
      .resize(LEGACY_ICON_DP * scale)
      .toFile(path.join(directory, 'ic_launcher.png'));
    await sharp(mark)
      .resize(ADAPTIVE_MARK_DP * scale)
      .extend({
        top: margin,
        right: margin,
        bottom: margin,
        left: margin,
        background: 'transparent',
      })
      .toFile(path.join(directory, 'ic_launcher_foreground.png'));
  }
}

generateIcons();
