import Joi from 'joi';
import { ObservableValue } from '../domain/ObservableValue';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { StorageLocation } from './MapLibrary';

export interface Settings {
  storage: StorageLocation;
  defaultExport: 'pdf' | 'png' | 'svg';
  showLegend: boolean;
  hideLibraryDetails: boolean;
}

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS: Settings = {
  storage: 'local',
  defaultExport: 'pdf',
  showLegend: true,
  hideLibraryDetails: false,
};

// failover replaces one invalid field and keeps the others.
const settingsSchema = Joi.object<Settings>({
  storage: Joi.valid('local', 'cloud').failover(DEFAULT_SETTINGS.storage),
  defaultExport: Joi.valid('pdf', 'png', 'svg').failover(
    DEFAULT_SETTINGS.defaultExport,
  ),
  showLegend: Joi.boolean().failover(DEFAULT_SETTINGS.showLegend),
  hideLibraryDetails: Joi.boolean().failover(
    DEFAULT_SETTINGS.hideLibraryDetails,
  ),
}).options({ presence: 'required', allowUnknown: true });

export class SettingsStore extends ObservableValue<Settings> {
  constructor(private readonly keyValueStore: KeyValueStore) {
    super(DEFAULT_SETTINGS);
  }

  /** Keeps the defaults if the stored value cannot be read, so that launch never fails on it. */
  async load(): Promise<void> {
    try {
      const json = await this.keyValueStore.getItem(STORAGE_KEY);
      this.setValue(Joi.attempt(JSON.parse(json ?? '{}'), settingsSchema));
    } catch {
      this.setValue(DEFAULT_SETTINGS);
    }
  }

  /** Applies changes at once, and rejects if they could not be stored. */
  async update(changes: Partial<Settings>): Promise<void> {
    this.setValue({ ...this.getValue(), ...changes });
    await this.keyValueStore.setItem(
      STORAGE_KEY,
      JSON.stringify(this.getValue()),
    );
  }
}
