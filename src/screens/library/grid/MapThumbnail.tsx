import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../constants/theme';
import { useLibrary } from '../../../contexts/AppStateContext';
import { BoundedCache } from '../../../diagram/BoundedCache';
import type { LibraryEntry } from '../../../storage/MapLibrary';

interface PlaceholderProps {
  icon: LucideIcon;
  color?: string;
  backgroundColor?: string;
}

const CACHE_CAPACITY = 100;
// FlatList remounts a row whose cards change, as each keystroke of a search does.
// Without the cache, their thumbnails would go blank and be read again.
const thumbnailCache = new BoundedCache<{ uri?: string | null }>(
  CACHE_CAPACITY,
);

function Placeholder({
  icon: Icon,
  color = colors.TEXT_MUTED,
  backgroundColor = colors.BACKGROUND,
}: PlaceholderProps): ReactElement {
  return (
    <View style={[styles.placeholder, { backgroundColor }]}>
      <Icon size={24} color={color} />
    </View>
  );
}

/** Loads on mount, so only the cards that the list has rendered read a thumbnail. */
function ThumbnailImage({
  entry,
}: {
  entry: LibraryEntry;
}): ReactElement | null {
  const library = useLibrary();
  const { key, contentVersion } = entry;
  const cached = thumbnailCache.getOrCreate(contentVersion, () => ({}));
  const [uri, setUri] = useState(cached.uri);

  useEffect(() => {
    if (cached.uri) {
      setUri(cached.uri);
      return undefined;
    }
    let isCurrent = true;
    library
      .loadThumbnail(key)
      .catch(() => null)
      .then(loadedUri => {
        cached.uri = loadedUri;
        if (isCurrent) {
          setUri(loadedUri);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [library, key, cached]);

  if (uri === undefined) {
    return null;
  }
  return uri === null ? (
    <Placeholder icon={Waypoints} />
  ) : (
    <Image
      testID="map-thumbnail"
      source={{ uri }}
      resizeMode="contain"
      onError={() => setUri(null)}
      style={styles.image}
    />
  );
}

export function MapThumbnail({
  entry,
  isHidden,
}: {
  entry: LibraryEntry;
  isHidden: boolean;
}): ReactElement {
  switch (entry.status) {
    case 'unreadable':
      return (
        <Placeholder
          icon={FileX}
          color={colors.DANGER}
          backgroundColor={colors.DANGER_TINT}
        />
      );
    case 'downloading':
      return (
        <Placeholder
          icon={CloudDownload}
          color={colors.PRIMARY_TEXT}
          backgroundColor={colors.PRIMARY_TINT}
        />
      );
    case 'indexing':
      return <Placeholder icon={Waypoints} />;
    case 'ready':
      return isHidden ? (
        <Placeholder icon={EyeOff} />
      ) : (
        <ThumbnailImage entry={entry} />
      );
  }
}

const styles = StyleSheet.create({
  placeholder: {
    width: 56,
    height: 56,
    borderRadius: radii.PILL,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { width: '100%', height: '100%' },
});
