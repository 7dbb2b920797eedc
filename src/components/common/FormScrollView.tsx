import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

/** A field passes its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

const FIELD_MARGIN = 8;

/** Keeps the focused field in view when the keyboard takes part of the height. */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const visibleRange = useRef({ top: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedField.current?.measureLayout(
      contentRef.current,
      (_x, y, _width, fieldHeight) => {
        const { top, height } = visibleRange.current;
        const minTop = y + fieldHeight + FIELD_MARGIN - height;
        scrollRef.current?.scrollTo({
          y: Math.max(Math.min(top, y), minTop, 0),
          animated: false,
        });
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        visibleRange.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        visibleRange.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
