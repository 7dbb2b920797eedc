import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { routeNames } from '../../constants/navigation';
import { colors } from '../../constants/theme';
import { useLibraryState } from '../../contexts/AppStateContext';
import type { Template } from '../../domain/templates';
import { useRequireAccess } from '../../hooks/useRequireAccess';
import type { LibraryEntry } from '../../storage/MapLibrary';
import type { ScreenProps } from '../../types/navigation';
import { CreateButtons } from './CreateButtons';
import { LibraryDialog } from './dialogs/LibraryDialog';
import { useLibraryDialog } from './dialogs/useLibraryDialog';
import { MapGrid } from './grid/MapGrid';
import { useImport } from './import/useImport';
import { LibraryHeader } from './LibraryHeader';
import { LibraryNotices } from './LibraryNotices';
import { LibraryStatus } from './LibraryStatus';
import { LibraryToolbar } from './LibraryToolbar';
import { searchEntries } from './searchEntries';
import { TemplateRow } from './templates/TemplateRow';
import { useLibraryLayout } from './useLibraryLayout';

export function LibraryScreen({
  navigation,
}: ScreenProps<typeof routeNames.LIBRARY>): ReactElement {
  const { status, entries } = useLibraryState();
  const requireAccess = useRequireAccess();
  const { isWide } = useLibraryLayout();
  const safeArea = useSafeAreaInsets();
  const dialog = useLibraryDialog();
  const openDialog = dialog.open;
  const [query, setQuery] = useState('');
  const clearSearch = (): void => setQuery('');
  const { isImporting, importPickedFile } = useImport(dialog, clearSearch);
  const matchingEntries = useMemo(
    () => searchEntries(entries, query),
    [entries, query],
  );

  const showActions = useCallback(
    (entry: LibraryEntry) => openDialog({ kind: 'actions', entry }),
    [openDialog],
  );

  const openEntry = useCallback(
    (entry: LibraryEntry) => {
      Keyboard.dismiss();
      if (entry.status === 'unreadable' || entry.status === 'downloading') {
        showActions(entry);
      } else {
        navigation.navigate(routeNames.CANVAS, { mapKey: entry.key });
      }
    },
    [navigation, showActions],
  );

  function startNewMap(template?: Template): void {
    const isTemplateAllowed =
      !template?.premium || requireAccess('premiumTemplate');
    if (isTemplateAllowed && requireAccess('create')) {
      dialog.open({ kind: 'newMap', template });
    } else {
      dialog.close();
    }
  }

  function openCreatedMap(mapKey: string): void {
    dialog.close();
    clearSearch();
    navigation.navigate(routeNames.CANVAS, { mapKey });
  }

  const startBlankMap = (): void => startNewMap();
  const showTemplates = (): void => dialog.open({ kind: 'templates' });
  const createButtons = entries.length > 0 && (
    <CreateButtons onCreate={startBlankMap} onShowTemplates={showTemplates} />
  );
  const hasBottomBar = !isWide && entries.length > 0;

  return (
    <ScreenFrame
      backgroundColor={colors.BACKGROUND}
      header={
        <LibraryHeader isImporting={isImporting} onImport={importPickedFile} />
      }
    >
      <LibraryToolbar query={query} onQueryChange={setQuery}>
        {isWide && createButtons}
      </LibraryToolbar>
      <MapGrid
        entries={matchingEntries}
        query={query}
        header={<LibraryNotices />}
        emptyContent={
          <LibraryStatus onCreate={startBlankMap} onClearSearch={clearSearch} />
        }
        footer={
          status === 'ready' && matchingEntries === entries ? (
            <TemplateRow onSelect={startNewMap} onShowAll={showTemplates} />
          ) : null
        }
        bottomInset={hasBottomBar ? 0 : safeArea.bottom}
        onOpen={openEntry}
        onShowActions={showActions}
      />
      {hasBottomBar && (
        <View
          style={[
            styles.bottomBar,
            { paddingBottom: Math.max(safeArea.bottom, 12) },
          ]}
        >
          {createButtons}
        </View>
      )}
      <LibraryDialog
        dialog={dialog}
        onSelectTemplate={startNewMap}
        onCreated={openCreatedMap}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    paddingTop: 12,
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderTopColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
  },
});
