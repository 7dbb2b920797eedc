import type { CloudStatus } from '../../services/CloudDrive';
import type { LibraryEntry, StorageLocation } from '../../storage/MapLibrary';

/** The text below the storage switch. */
export const STORAGE_DESCRIPTIONS: Record<
  StorageLocation,
  Record<CloudStatus, string>
> = {
  local: {
    available: 'Your ecomaps are on this device only.',
    unavailable: 'Sign in to iCloud and turn on iCloud Drive to use this.',
    notSelected:
      'You choose a folder in your cloud drive when you turn this on.',
    revoked: 'You choose a folder in your cloud drive when you turn this on.',
  },
  cloud: {
    available: 'Your ecomaps sync through your own cloud drive.',
    unavailable:
      'Sign in to iCloud and turn on iCloud Drive to see the ecomaps kept there. Until then, new work stays on this device.',
    notSelected:
      'Choose your cloud folder to see the ecomaps kept there. Until then, new work stays on this device.',
    revoked:
      'Kithmap can no longer open your cloud folder. Until you choose it again, new work stays on this device.',
  },
};

export const BACKUP_NOTE =
  'Ecomaps on this device are left out of its cloud backup, so they are lost if the device is. Share a copy to keep somewhere safe.';

interface Confirmation {
  title: string;
  message: string;
  actionLabel: string;
}

export function getSwitchConfirmation(
  location: StorageLocation,
  cloudStatus: CloudStatus,
): Confirmation {
  if (location === 'cloud') {
    return {
      title: 'Move ecomaps to your cloud drive?',
      message:
        'Your cloud provider will hold your clients’ information. Check that your organisation allows this.',
      actionLabel: 'Move',
    };
  }
  return cloudStatus === 'available'
    ? {
        title: 'Move ecomaps to this device?',
        message:
          'They will be removed from your cloud drive, and from other devices that sync with it.',
        actionLabel: 'Move',
      }
    : {
        title: 'Stop using the cloud drive?',
        message:
          'The ecomaps kept there stay there. They show in Kithmap again when you turn the cloud drive back on.',
        actionLabel: 'Stop using it',
      };
}

/** entries is the library after a switch to location. */
export function describeSwitchResult(
  location: StorageLocation,
  entries: LibraryEntry[],
): string {
  if (entries.some(entry => entry.location !== location)) {
    return 'Some ecomaps are still downloading. They move as soon as they arrive.';
  }
  return location === 'cloud'
    ? 'Kithmap now keeps ecomaps in your cloud drive'
    : 'Kithmap now keeps ecomaps on this device';
}
