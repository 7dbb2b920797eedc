import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderX from 'lucide-react-native/icons/folder-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/common/StatusMessage';
import {
  useLibrary,
  useLibraryState,
  useSettings,
} from '../../contexts/AppStateContext';
import { EmptyLibrary } from './EmptyLibrary';

interface LibraryStatusProps {
  onCreate: () => void;
  onClearSearch: () => void;
}

/** Says why the grid has no cards. */
export function LibraryStatus({
  onCreate,
  onClearSearch,
}: LibraryStatusProps): ReactElement {
  const library = useLibrary();
  const { status, entries, cloudStatus } = useLibraryState();
  const { storage } = useSettings();
  if (entries.length > 0) {
    return (
      <StatusMessage
        icon={SearchX}
        title="No ecomaps match"
        message="Try part of a title, a name, a system or a case reference."
        action={{
          label: 'Show all ecomaps',
          variant: 'tinted',
          onPress: onClearSearch,
        }}
      />
    );
  }
  switch (status) {
    case 'loading':
      return <StatusMessage title="Loading your ecomaps…" />;
    case 'failed':
      return (
        <StatusMessage
          icon={FolderX}
          title="Couldn't load your ecomaps"
          message="Nothing has been changed or deleted. Check that this device has free space, then try again."
          action={{ label: 'Try again', onPress: () => library.refresh() }}
        />
      );
    case 'ready':
      return storage === 'cloud' && cloudStatus !== 'available' ? (
        <StatusMessage
          icon={CloudOff}
          title="Your cloud drive can't be reached"
          message="The ecomaps stored there will show again once it is back. Settings says how to reconnect it. Until then, new ecomaps are kept on this device."
          action={{ label: 'New ecomap', variant: 'tinted', onPress: onCreate }}
        />
      ) : (
        <EmptyLibrary onCreate={onCreate} />
      );
  }
}
