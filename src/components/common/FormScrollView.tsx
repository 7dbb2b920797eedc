import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../constants/theme';

/** A field passes its view when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

const FIELD_MARGIN = 8;

/** Keeps the focused field in view when the keyboard takes part of the height, and draws a divider where it cuts its content off. */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const visibleRange = useRef({ top: 0, height: 0 });
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = contentHeight > viewHeight;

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
        setIsScrolled(visibleRange.current.top > 0);
      }}
      onLayout={event => {
        visibleRange.current.height = event.nativeEvent.layout.height;
        setViewHeight(visibleRange.current.height);
        revealFocusedField();
      }}
      onContentSizeChange={(_width, height) => {
        setContentHeight(height);
        revealFocusedField();
      }}
      style={[
        styles.scroller,
        isScrolled && styles.topDivider,
        isOverflowing && styles.bottomDivider,
      ]}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  topDivider: { borderTopColor: colors.BORDER },
  bottomDivider: { borderBottomColor: colors.BORDER },
});
