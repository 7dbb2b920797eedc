import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoundsCenter } from '../../../../diagram/geometry';
import type { ElementReference } from '../../../../diagram/scene';
import type { Viewport } from '../../../../domain/ecomap';
import type { CanvasSurfaceProps } from '../surfaceTypes';
import {
  getItemFrame,
  listAccessibilityItems,
  type ItemFrame,
} from './accessibilityItems';

const ACTIONS = [{ name: 'activate', label: 'Select' }];

type AccessibilityLayerProps = Pick<
  CanvasSurfaceProps,
  'state' | 'scene' | 'selection' | 'width' | 'height' | 'onTap'
> & { viewport: Viewport };

interface ItemViewProps extends ElementReference, ItemFrame {
  label: string;
  isSelected: boolean;
  onActivate: (element: ElementReference) => void;
}

/** Its props are primitives, so that an edit renders only the views that it changes. */
const ItemView = memo(function ItemViewContent({
  kind,
  id,
  label,
  isSelected,
  onActivate,
  ...frame
}: ItemViewProps): ReactElement {
  const activateItem = (): void => onActivate({ kind, id });
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      // Selecting an element opens its editor.
      aria-expanded={isSelected}
      // VoiceOver's double tap arrives as the tap event, and TalkBack's as the action.
      onAccessibilityTap={activateItem}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={activateItem}
      style={[styles.item, frame]}
    />
  );
});

function isSameElement(
  first: ElementReference,
  second: ElementReference | null,
): boolean {
  return first.kind === second?.kind && first.id === second.id;
}

/**
 * An invisible view over each element. They handle no touches, which reach the
 * gesture detector around them; pointerEvents="none" would hide them from explore-by-touch.
 */
export function AccessibilityLayer({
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
  const latestRef = useRef({ items, onTap });
  useLayoutEffect(() => {
    latestRef.current = { items, onTap };
  });
  const activateElement = useCallback((element: ElementReference) => {
    const latest = latestRef.current;
    const item = latest.items.find(candidate =>
      isSameElement(candidate.element, element),
    );
    if (item) {
      latest.onTap(element, getBoundsCenter(item.bounds));
    }
  }, []);

  return (
    <>
      {items.map(({ element, label, bounds }) => (
        <ItemView
          key={`${element.kind} ${element.id}`}
          {...element}
          {...getItemFrame(bounds, viewport, { width, height })}
          label={label}
          isSelected={isSameElement(element, selection)}
          onActivate={activateElement}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute' },
});
