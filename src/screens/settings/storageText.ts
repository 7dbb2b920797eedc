import type { CloudStatus } from '../../services/CloudDrive';
import type { StorageLocation } from '../../storage/MapLibrary';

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

export const SWITCH_TEXT: Record<
  StorageLocation,
  { title: string; message: string; successMessage: string }
> = {
  cloud: {
    title: 'Move ecomaps to your cloud drive?',
    message:
      'Your cloud provider will hold your clients’ information. Check that your organisation allows this.',
    successMessage: 'Your ecomaps are now kept in your cloud drive',
  },
  local: {
    title: 'Move ecomaps to this device?',
    message:
      'They will be removed from your cloud drive, and from other devices that sync with it.',
    successMessage: 'Your ecomaps are now kept on this device',
  },
};
