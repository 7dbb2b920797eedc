import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { StatusMessage } from '../../components/common/StatusMessage';
import { MAP_FILE_ERROR_TITLE } from '../../domain/MapFileError';
import type { MapSession } from '../../storage/MapLibrary';
import type { ScreenProps } from '../../types/navigation';
import { CanvasContext } from './CanvasContext';
import { CanvasWorkspace } from './CanvasWorkspace';
import { useCanvasState } from './useCanvasState';
import { useMapSession } from './useMapSession';

function OpenMap({ session }: { session: MapSession }): ReactElement {
  return (
    <CanvasContext value={useCanvasState(session)}>
      <CanvasWorkspace session={session} />
    </CanvasContext>
  );
}

function MapLoader({
  mapKey,
  onBack,
}: {
  mapKey: string;
  onBack: () => void;
}): ReactElement {
  const { session, errorMessage } = useMapSession(mapKey);
  if (session) {
    return <OpenMap session={session} />;
  }
  if (errorMessage === undefined) {
    // A cloud drive can be slow, and this screen has no back swipe.
    return (
      <StatusMessage
        title="Opening your ecomap…"
        action={{ label: 'Cancel', variant: 'link', onPress: onBack }}
      />
    );
  }
  return (
    <ScreenFrame header="Ecomap">
      <StatusMessage
        icon={FileX}
        title={MAP_FILE_ERROR_TITLE}
        message={errorMessage}
        action={{ label: 'Back to my ecomaps', onPress: onBack }}
      />
    </ScreenFrame>
  );
}

export function CanvasScreen({
  route,
  navigation,
}: ScreenProps<'Canvas'>): ReactElement {
  const { mapKey } = route.params;
  return <MapLoader key={mapKey} mapKey={mapKey} onBack={navigation.goBack} />;
}
