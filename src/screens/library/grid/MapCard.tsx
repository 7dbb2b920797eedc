import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { colors, radii } from '../../../constants/theme';
import type { LibraryEntry } from '../../../storage/MapLibrary';
import { cardStyles } from '../cardStyles';
import { MapThumbnail } from './MapThumbnail';

interface MapCardProps {
  entry: LibraryEntry;
  /** Replaces the title and hides the thumbnail. */
  hiddenTitle?: string;
  caption: string;
  width: number;
  onOpen: (entry: LibraryEntry) => void;
  onShowActions: (entry: LibraryEntry) => void;
}

const MIN_LARGE_TITLE_WIDTH = 200;

export const MapCard = memo(function MapCardContent({
  entry,
  hiddenTitle,
  caption,
  width,
  onOpen,
  onShowActions,
}: MapCardProps): ReactElement {
  const title = hiddenTitle ?? entry.title;
  return (
    <View style={[cardStyles.card, styles.fill, { width }]}>
      <Pressable
        role="button"
        aria-label={`Open ${title}, ${caption}`}
        onPress={() => onOpen(entry)}
        onLongPress={() => onShowActions(entry)}
        style={({ pressed }) => [styles.fill, pressed && cardStyles.pressed]}
      >
        <View aria-hidden style={styles.preview}>
          <MapThumbnail entry={entry} isHidden={hiddenTitle !== undefined} />
          {entry.isConflictCopy && (
            <View style={styles.conflictBadge}>
              <AppText variant="captionStrong" color={colors.WARNING_TEXT}>
                Conflict copy
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.details}>
          <AppText
            variant={width < MIN_LARGE_TITLE_WIDTH ? 'bodyStrong' : 'header'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            style={styles.caption}
            color={
              entry.status === 'unreadable' ? colors.DANGER : colors.TEXT_MUTED
            }
          >
            {caption}
          </AppText>
        </View>
      </Pressable>
      <View style={styles.actions}>
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${title}`}
          onPress={() => onShowActions(entry)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  preview: {
    aspectRatio: 1.12,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.BORDER,
  },
  conflictBadge: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.PILL,
    borderWidth: 1,
    borderColor: colors.NOTE_BORDER,
    backgroundColor: colors.NOTE,
  },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 4,
    padding: 12,
  },
  // Keeps a right-to-left title above its caption.
  title: { textAlign: 'left' },
  // Clears the actions button.
  caption: { marginRight: 24 },
  actions: { position: 'absolute', right: 0, bottom: 0 },
});
