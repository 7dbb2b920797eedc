import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/common/Dialog';
import { DialogContent } from '../../components/common/DialogContent';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useLibraryState, useSettings } from '../../contexts/AppStateContext';
import type { StorageLocation } from '../../storage/MapLibrary';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import {
  BACKUP_NOTE,
  getSwitchConfirmation,
  STORAGE_DESCRIPTIONS,
} from './storageText';
import { TransferProgress } from './TransferProgress';
import { useStorageActions } from './useStorageActions';

export function StorageGroup(): ReactElement {
  const { storage } = useSettings();
  const { entries, cloudStatus, transferProgress } = useLibraryState();
  const { runningAction, switchStorage, selectDirectory, shareAllMaps } =
    useStorageActions();
  const [locationToConfirm, setLocationToConfirm] = useState<StorageLocation>();
  const isBusy = runningAction !== null || transferProgress !== null;
  const isCloudLost = storage === 'cloud' && cloudStatus !== 'available';
  const isSignedOut = cloudStatus === 'unavailable';
  const confirmation =
    locationToConfirm && getSwitchConfirmation(locationToConfirm, cloudStatus);

  function closeDialog(): void {
    setLocationToConfirm(undefined);
  }

  function confirmSwitch(location: StorageLocation): void {
    closeDialog();
    switchStorage(location);
  }

  return (
    <SettingsGroup title="Storage">
      <SwitchRow
        label="Keep ecomaps in my cloud drive"
        description={STORAGE_DESCRIPTIONS[storage][cloudStatus]}
        value={storage === 'cloud'}
        isDisabled={isBusy || isCloudLost || isSignedOut}
        onChange={isOn => setLocationToConfirm(isOn ? 'cloud' : 'local')}
      />
      {transferProgress && <TransferProgress {...transferProgress} />}
      {isCloudLost && !isSignedOut && (
        <SettingsRow
          label="Choose the cloud folder"
          isBusy={runningAction === 'selectDirectory'}
          onPress={selectDirectory}
        />
      )}
      {isCloudLost && (
        <SettingsRow
          label="Stop using the cloud drive"
          isDisabled={isBusy}
          onPress={() => setLocationToConfirm('local')}
        />
      )}
      <SettingsRow
        label="Share all ecomaps"
        description={BACKUP_NOTE}
        icon={Share}
        isBusy={runningAction === 'shareAllMaps'}
        isDisabled={isBusy || entries.length === 0}
        onPress={shareAllMaps}
      />
      <Dialog label="Change storage" onClose={closeDialog}>
        {confirmation && (
          <DialogContent
            title={confirmation.title}
            message={confirmation.message}
            actions={[
              { label: 'Cancel', variant: 'neutral', onPress: closeDialog },
              {
                label: confirmation.actionLabel,
                onPress: () => confirmSwitch(locationToConfirm),
              },
            ]}
          />
        )}
      </Dialog>
    </SettingsGroup>
  );
}
