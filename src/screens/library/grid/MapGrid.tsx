import { useEffect, useRef, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useSettings } from '../../../contexts/AppStateContext';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import type { LibraryEntry } from '../../../storage/MapLibrary';
import { formatRelativeTime } from '../formatRelativeTime';
import { useCurrentTime } from '../useCurrentTime';
import { useLibraryLayout } from '../useLibraryLayout';
import { MapCard } from './MapCard';

interface MapGridProps {
  entries: LibraryEntry[];
  /** The list returns to its top when query changes. */
  query: string;
  header: ReactElement;
  /** Shown instead of the cards while entries is empty. */
  emptyContent: ReactElement;
  footer: ReactElement | null;
  bottomInset: number;
  onOpen: (entry: LibraryEntry) => void;
  onShowActions: (entry: LibraryEntry) => void;
}

const STATUS_CAPTIONS = {
  indexing: 'Loading…',
  downloading: 'Downloading…',
  unreadable: "Can't be opened",
};
/** How many screens of cards, and so of decoded thumbnails, stay mounted. */
const WINDOW_SIZE = 5;

export function MapGrid({
  entries,
  query,
  header,
  emptyContent,
  footer,
  bottomInset,
  onOpen,
  onShowActions,
}: MapGridProps): ReactElement {
  const { hideLibraryDetails } = useSettings();
  const { columnCount, cardWidth, gap, screenMargin, height } =
    useLibraryLayout();
  const currentTime = useCurrentTime();
  const keyboardHeight = useKeyboardHeight();
  const listRef = useRef<FlatList<LibraryEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderCard({
    item,
    index,
  }: ListRenderItemInfo<LibraryEntry>): ReactElement {
    return (
      <View style={{ marginBottom: gap }}>
        <MapCard
          entry={item}
          hiddenTitle={hideLibraryDetails ? `Ecomap ${index + 1}` : undefined}
          caption={
            item.status === 'ready'
              ? formatRelativeTime(item.updatedAt, currentTime)
              : STATUS_CAPTIONS[item.status]
          }
          width={cardWidth}
          onOpen={onOpen}
          onShowActions={onShowActions}
        />
      </View>
    );
  }

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={entries}
      renderItem={renderCard}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? { gap } : undefined}
      initialNumToRender={Math.ceil(height / cardWidth)}
      maxToRenderPerBatch={2}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={footer}
      contentContainerStyle={[
        styles.content,
        {
          paddingHorizontal: screenMargin,
          paddingBottom: Math.max(bottomInset, keyboardHeight) + screenMargin,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
