import { useSettingsStore } from '../contexts/AppStateContext';
import { useShowToast } from '../contexts/ToastContext';
import type { Settings } from '../storage/SettingsStore';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();
  return changes => {
    settingsStore
      .update(changes)
      .catch(() => showToast("Couldn't save this setting — free up space"));
  };
}
