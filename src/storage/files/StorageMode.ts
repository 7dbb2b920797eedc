import type { CloudDrive } from '../../services/CloudDrive';
import type { FileSystem } from '../../services/FileSystem';
import { deleteIfExists } from '../fileOperations';
import type { StorageLocation } from '../MapLibrary';
import type { SettingsStore } from '../SettingsStore';

/**
 * Knows where maps belong and where they can be. The device is always listed.
 * A marker file keeps the cloud drive listed until a move away from it is complete.
 */
export class StorageMode {
  private readonly markerPath: string;
  private isLeavingCloud = false;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly cloudDrive: CloudDrive,
    private readonly settingsStore: SettingsStore,
  ) {
    this.markerPath = `${fileSystem.privateDirectory}/leaving-cloud`;
  }

  async load(): Promise<void> {
    this.isLeavingCloud = await this.fileSystem.exists(this.markerPath);
  }

  getTargetLocation(): StorageLocation {
    return this.settingsStore.getValue().storage;
  }

  isCloudInUse(): boolean {
    return this.getTargetLocation() === 'cloud' || this.isLeavingCloud;
  }

  async listReachableLocations(): Promise<StorageLocation[]> {
    return this.isCloudInUse() && (await this.isCloudAvailable())
      ? ['local', 'cloud']
      : ['local'];
  }

  /** Leaving an unavailable drive leaves its maps there. */
  async setTargetLocation(location: StorageLocation): Promise<void> {
    const previousLocation = this.getTargetLocation();
    const isCloudAvailable = await this.isCloudAvailable();
    if (location === 'cloud' && !isCloudAvailable) {
      throw new Error('location is "cloud", but the drive is unavailable');
    }
    if (previousLocation === 'cloud' && isCloudAvailable) {
      await this.fileSystem.writeFile(this.markerPath, '', 'utf8');
      this.isLeavingCloud = true;
    }
    try {
      await this.settingsStore.update({ storage: location });
    } catch (error) {
      // Maps moved under a setting that was not stored would be missing at the next launch.
      this.settingsStore.setValue({
        ...this.settingsStore.getValue(),
        storage: previousLocation,
      });
      throw error;
    }
  }

  /** Call when every map is in the target location. */
  async completeTransfer(): Promise<void> {
    if (this.isLeavingCloud) {
      await deleteIfExists(this.fileSystem, this.markerPath);
      this.isLeavingCloud = false;
    }
  }

  private async isCloudAvailable(): Promise<boolean> {
    return (await this.cloudDrive.getStatus()) === 'available';
  }
}
