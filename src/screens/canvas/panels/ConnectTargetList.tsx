import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors, radii, sizes } from '../../../constants/theme';
import { findConnection, getEndpointLabel } from '../../../domain/endpoints';
import { useCanvas } from '../CanvasContext';
import { useConnectEndpoints } from '../useConnectEndpoints';
import { CategoryIcon } from './CategoryIcon';
import { PanelContent } from './PanelContent';

/** Connects two systems without a drag. */
export function ConnectTargetList({
  sourceId,
}: {
  sourceId: string;
}): ReactElement {
  const { shownMap } = useCanvas();
  const connectEndpoints = useConnectEndpoints();
  const targets = shownMap.nodes.filter(({ id }) => id !== sourceId);
  return (
    <PanelContent title={`Connect ${getEndpointLabel(shownMap, sourceId)} to…`}>
      <AppText color={colors.TEXT_MUTED}>
        Tap a system on the ecomap, or choose one here.
      </AppText>
      <View style={styles.list}>
        {targets.map(({ id, label, category, color }) => {
          const isConnected =
            findConnection(shownMap, sourceId, id) !== undefined;
          return (
            <Pressable
              key={id}
              role="button"
              aria-label={`Connect to ${label}${
                isConnected ? ', already connected' : ''
              }`}
              onPress={() => connectEndpoints(sourceId, id)}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <CategoryIcon category={category} color={color} />
              <AppText variant="bodyStrong" style={styles.label}>
                {label}
              </AppText>
              {isConnected && (
                <AppText variant="caption" color={colors.TEXT_MUTED}>
                  Connected
                </AppText>
              )}
            </Pressable>
          );
        })}
      </View>
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    minHeight: sizes.TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.CHIP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.BACKGROUND,
  },
  pressed: { backgroundColor: colors.BORDER },
  label: { flex: 1, minWidth: 0 },
});
