import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoundsCenter } from '../../../../diagram/geometry';
import type { Viewport } from '../../../../domain/ecomap';
import type { CanvasSurfaceProps } from '../surfaceTypes';
import { getItemFrame, listAccessibilityItems } from './accessibilityItems';

const ACTIONS = [{ name: 'activate', label: 'Select' }];

type AccessibilityLayerProps = Pick<
  CanvasSurfaceProps,
  'state' | 'scene' | 'selection' | 'width' | 'height' | 'onTap'
> & { viewport: Viewport };

/**
 * An invisible view over each element. They handle no touches, which reach the
 * gesture detector around them; pointerEvents="none" would hide them from explore-by-touch.
 */
export const AccessibilityLayer = memo(function AccessibilityLayerView({
  state,
  scene,
  selection,
  viewport,
  width,
  height,
  onTap,
}: AccessibilityLayerProps): ReactElement {
  const items = useMemo(
    () => listAccessibilityItems(state, scene),
    [state, scene],
  );

  return (
    <>
      {items.map(({ element, label, bounds }) => {
        const isSelected =
          selection?.kind === element.kind && selection.id === element.id;
        const activateItem = (): void =>
          onTap(element, getBoundsCenter(bounds));
        return (
          <View
            key={`${element.kind} ${element.id}`}
            accessible
            role="button"
            aria-label={label}
            // Selecting an element opens its editor.
            aria-expanded={isSelected}
            // VoiceOver's double tap arrives as the tap event, and TalkBack's as the action.
            onAccessibilityTap={activateItem}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={activateItem}
            style={[
              styles.item,
              getItemFrame(bounds, viewport, { width, height }),
            ]}
          />
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  item: { position: 'absolute' },
});
