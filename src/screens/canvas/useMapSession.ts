import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLibrary } from '../../contexts/AppStateContext';
import { MapFileError } from '../../domain/MapFileError';
import type { MapSession } from '../../storage/MapLibrary';

interface SessionResult {
  session?: MapSession;
  errorMessage?: string;
}

const READ_FAILED_MESSAGE =
  'It may have been moved or deleted. Check that this device has free space and can reach your cloud drive.';

/** Opens the map, saves it on Back and closes it on unmount. Both fields are unset while it loads. */
export function useMapSession(mapKey: string): SessionResult {
  const library = useLibrary();
  const navigation = useNavigation();
  const [result, setResult] = useState<SessionResult>({});

  useEffect(() => {
    const opening = library.openMap(mapKey).then<SessionResult, SessionResult>(
      session => ({ session }),
      error => ({
        errorMessage:
          error instanceof MapFileError ? error.message : READ_FAILED_MESSAGE,
      }),
    );
    opening.then(setResult);
    return () => {
      opening.then(({ session }) => session?.close());
    };
  }, [library, mapKey]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => result.session?.flush()),
    [navigation, result],
  );

  return result;
}
