import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import type { Review } from '../../../domain/ecomap';
import { BarDivider, FloatingBar } from '../bars/FloatingBar';
import { useCanvas } from '../CanvasContext';
import { getReviewLabel } from './getReviewLabel';

/** The row of dates. reviews is not empty. */
export function ReviewBar({ reviews }: { reviews: Review[] }): ReactElement {
  const { review, comparison, showReview, openPanel, closePanel } = useCanvas();
  const scrollRef = useRef<ScrollView>(null);

  function showState(id: string | null): void {
    showReview(id);
    closePanel();
  }

  function compareWith(id: string): void {
    showReview(id, true);
    openPanel({ kind: 'reviews' });
  }

  return (
    <FloatingBar style={styles.bar}>
      <View role="radiogroup" aria-label="Date shown" style={styles.dates}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() =>
            scrollRef.current?.scrollToEnd({ animated: false })
          }
          contentContainerStyle={styles.dateList}
        >
          {reviews.map(item => (
            <Chip
              key={item.id}
              label={getReviewLabel(item, reviews)}
              isSelected={item === review}
              onPress={() =>
                comparison ? compareWith(item.id) : showState(item.id)
              }
              style={styles.chip}
            />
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
      <Button
        variant={comparison ? 'active' : 'plain'}
        icon={GitCompareArrows}
        label="Compare"
        accessibilityLabel={comparison ? 'Stop comparing' : 'Compare'}
        onPress={() =>
          comparison
            ? showState(null)
            : compareWith((review ?? reviews[reviews.length - 1]).id)
        }
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  dates: { flexShrink: 1, flexDirection: 'row', gap: 4 },
  dateList: { gap: 4 },
  chip: { paddingHorizontal: 12 },
});
