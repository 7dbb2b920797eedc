import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanBadge } from '../../components/access/PlanBadge';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { colors, radii } from '../../constants/theme';
import { useAccess } from '../../contexts/AccessContext';
import { useLibraryState, useSettings } from '../../contexts/AppStateContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SearchField } from './SearchField';
import { useLibraryLayout } from './useLibraryLayout';

interface LibraryToolbarProps {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The content width, at the default text size, that fits the search field beside the buttons. */
const MIN_INLINE_SEARCH_WIDTH = 740;

/** The heading, count, search and privacy switch. children end the row. */
export function LibraryToolbar({
  query,
  onQueryChange,
  children,
}: PropsWithChildren<LibraryToolbarProps>): ReactElement {
  const { status, entries } = useLibraryState();
  const { mapCount, mapLimit } = useAccess();
  const { hideLibraryDetails } = useSettings();
  const updateSettings = useUpdateSettings();
  const { contentWidth, fontScale, isCompact, isWide, screenMargin } =
    useLibraryLayout();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const hasMaps = entries.length > 0;
  const isSearchInline = contentWidth >= MIN_INLINE_SEARCH_WIDTH * fontScale;
  const isSearchOpen = isSearchRequested || query !== '';

  function toggleSearch(): void {
    setIsSearchRequested(!isSearchOpen);
    onQueryChange('');
  }

  function togglePrivacy(): void {
    if (!hideLibraryDetails) {
      // The query is usually a client's name.
      onQueryChange('');
    }
    updateSettings({ hideLibraryDetails: !hideLibraryDetails });
  }

  return (
    <View
      style={[
        styles.toolbar,
        !isCompact && styles.regularToolbar,
        { paddingHorizontal: screenMargin },
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.heading, isSearchInline && styles.inlineHeading]}>
          <AppText role="heading" variant="section">
            My ecomaps
          </AppText>
          {status === 'ready' && (
            <View testID="map-count" style={styles.count}>
              <AppText variant="captionStrong" color={colors.TEXT_MUTED}>
                {mapLimit === null
                  ? entries.length
                  : `${mapCount ?? entries.length} of ${mapLimit}`}
              </AppText>
            </View>
          )}
          {/* A narrow header has no room for the badge. */}
          {!isWide && status === 'ready' && !hasMaps && <PlanBadge />}
        </View>
        {hasMaps && (
          <View style={[styles.tools, isSearchInline && styles.inlineTools]}>
            <IconButton
              icon={hideLibraryDetails ? EyeOff : Eye}
              label={
                hideLibraryDetails
                  ? 'Show titles and previews'
                  : 'Hide titles and previews'
              }
              isActive={hideLibraryDetails}
              onPress={togglePrivacy}
            />
            {isSearchInline ? (
              <SearchField
                query={query}
                onChange={onQueryChange}
                style={styles.inlineSearch}
              />
            ) : (
              <IconButton
                icon={Search}
                label={isSearchOpen ? 'Close search' : 'Search'}
                isActive={isSearchOpen}
                onPress={toggleSearch}
              />
            )}
          </View>
        )}
        {children}
      </View>
      {hasMaps && !isSearchInline && isSearchOpen && (
        <SearchField
          query={query}
          onChange={onQueryChange}
          autoFocus={query === ''}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: 8, gap: 8 },
  regularToolbar: { paddingTop: 24, paddingBottom: 16 },
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  inlineHeading: { flexGrow: 0 },
  count: {
    minWidth: 32,
    paddingHorizontal: 8,
    paddingVertical: 4,
    alignItems: 'center',
    borderRadius: radii.PILL,
    borderWidth: 1,
    borderColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
  },
  tools: { flexDirection: 'row', alignItems: 'center' },
  inlineTools: { flex: 1, justifyContent: 'flex-end', gap: 8 },
  inlineSearch: { flex: 1, maxWidth: 260 },
});
