import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { routeNames } from '../../../constants/navigation';
import { useShowToast } from '../../../contexts/ToastContext';
import { formatCount } from '../../../domain/text';
import type { RootStackParamList } from '../../../types/navigation';
import type { LibraryDialogController } from '../dialogs/useLibraryDialog';
import type { OpenFilesResult } from './openFiles';
import {
  useFilePickerImport,
  type FilePickerImport,
} from './useFilePickerImport';
import { useIncomingFiles } from './useIncomingFiles';

/** iOS cannot present a dialog until one on the closing screen is gone. */
const MODAL_DISMISSAL_MS = 500;

/** Shows the outcome of picked and incoming files. */
export function useImport(
  dialog: LibraryDialogController,
  clearSearch: () => void,
): FilePickerImport {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const showToast = useShowToast();

  function isMapOnScreen(mapKey: string): boolean {
    const { routes, index } = navigation.getState();
    const { params } = routes[index];
    return (
      params !== undefined && 'mapKey' in params && params.mapKey === mapKey
    );
  }

  /** A single map opens, since its card sorts by its old date and may be out of sight. */
  function showResult({
    mapKeys,
    importedCount,
    failures,
  }: OpenFilesResult): void {
    const singleKey =
      mapKeys.length === 1 && failures.length === 0 ? mapKeys[0] : null;
    if (singleKey !== null && isMapOnScreen(singleKey)) {
      return;
    }
    const delayMs = navigation.isFocused() ? 0 : MODAL_DISMISSAL_MS;
    navigation.popTo(routeNames.LIBRARY);
    clearSearch();
    if (failures.length > 0) {
      setTimeout(
        () => dialog.open({ kind: 'fileFailures', failures, importedCount }),
        delayMs,
      );
      return;
    }
    dialog.close();
    if (importedCount > 0) {
      showToast(`Imported ${formatCount(importedCount, 'ecomap')}`);
    }
    if (singleKey !== null) {
      navigation.navigate(routeNames.CANVAS, { mapKey: singleKey });
    }
  }

  useIncomingFiles(dialog, showResult);
  return useFilePickerImport(showResult);
}
