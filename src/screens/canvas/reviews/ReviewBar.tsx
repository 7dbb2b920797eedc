import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import type { Review } from '../../../domain/ecomap';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { BarDivider, FloatingBar } from '../bars/FloatingBar';
import { useCanvas } from '../CanvasContext';
import { getReviewLabel } from './getReviewLabel';

/** The window width, at the default text size, that fits a date beside the word Compare. */
const MIN_LABELLED_WIDTH = 320;

/** The row of dates. reviews is not empty. */
export function ReviewBar({ reviews }: { reviews: Review[] }): ReactElement {
  const { review, comparison, showReview, openPanel, closePanel } = useCanvas();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<string, number>());
  const { width, fontScale } = useWindowLayout();
  const compareLabel = comparison ? 'Stop comparing' : 'Compare';

  /** Shows the selected date, or else the latest. */
  function scrollToDate(): void {
    const offset = review && chipOffsets.current.get(review.id);
    if (offset === undefined) {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else {
      scrollRef.current?.scrollTo({ x: offset, animated: false });
    }
  }

  function showState(id: string | null): void {
    showReview(id);
    closePanel();
  }

  function compareWith(id: string): void {
    showReview(id, true);
    openPanel({ kind: 'reviews' });
  }

  function toggleComparison(): void {
    if (comparison) {
      showState(null);
    } else {
      compareWith((review ?? reviews[reviews.length - 1]).id);
    }
  }

  return (
    <FloatingBar style={styles.bar}>
      <View role="radiogroup" aria-label="Date shown" style={styles.dates}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={scrollToDate}
          onContentSizeChange={scrollToDate}
          contentContainerStyle={styles.dateList}
        >
          {reviews.map(item => (
            <View
              key={item.id}
              onLayout={event =>
                chipOffsets.current.set(item.id, event.nativeEvent.layout.x)
              }
            >
              <Chip
                label={getReviewLabel(item, reviews)}
                isSelected={item === review}
                onPress={() =>
                  comparison ? compareWith(item.id) : showState(item.id)
                }
                style={styles.chip}
              />
            </View>
          ))}
        </ScrollView>
        <Chip
          label="Now"
          isSelected={!review}
          onPress={() => showState(null)}
          style={styles.chip}
        />
      </View>
      <BarDivider />
      {width < MIN_LABELLED_WIDTH * fontScale ? (
        <IconButton
          icon={GitCompareArrows}
          label={compareLabel}
          isActive={comparison !== undefined}
          onPress={toggleComparison}
        />
      ) : (
        <Button
          variant={comparison ? 'active' : 'plain'}
          icon={GitCompareArrows}
          label="Compare"
          accessibilityLabel={compareLabel}
          onPress={toggleComparison}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  dates: { flexShrink: 1, flexDirection: 'row', gap: 4 },
  dateList: { gap: 4 },
  chip: { paddingHorizontal: 12 },
});
