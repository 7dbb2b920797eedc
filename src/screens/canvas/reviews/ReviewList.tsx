import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FieldLabel } from '../../../components/common/FieldLabel';
import { IconButton } from '../../../components/common/IconButton';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { createId } from '../../../domain/createId';
import { formatLongDate, getCalendarDate } from '../../../domain/dates';
import type { Review } from '../../../domain/ecomap';
import {
  deleteReview,
  getStateDate,
  startReview,
} from '../../../domain/edits/reviewEdits';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/text';
import { useCanvas } from '../CanvasContext';
import { DeleteDialog } from '../panels/DeleteDialog';
import { PanelContent } from '../panels/PanelContent';
import { getReviewLabel } from './getReviewLabel';

/** Starts and deletes reviews. */
export function ReviewList(): ReactElement {
  const { map, canEdit, applyEdit, showReview, closePanel } = useCanvas();
  const { clock } = useServices();
  const showToast = useShowToast();
  const [reviewToDelete, setReviewToDelete] = useState<Review>();
  const reviews = map.reviews ?? [];
  const stateDate = formatLongDate(getStateDate(map));

  function beginReview(): void {
    if (
      applyEdit(current =>
        startReview(current, createId(), getCalendarDate(clock.getTime())),
      )
    ) {
      showReview(null);
      closePanel();
      showToast(`A copy dated ${stateDate} is kept. Carry on editing.`);
    }
  }

  function removeReview(): void {
    applyEdit(current =>
      reviewToDelete ? deleteReview(current, reviewToDelete.id) : current,
    );
    // Otherwise Undo would bring the deleted review back on screen, read-only.
    showReview(null);
    setReviewToDelete(undefined);
  }

  return (
    <>
      <PanelContent title="Reviews">
        <AppText color={colors.TEXT_SECONDARY}>
          Starting a review keeps a copy of this ecomap, dated {stateDate}, in
          the same file. You can then update the ecomap and compare the two.
        </AppText>
        <Button
          icon={CalendarPlus}
          label="Start a review"
          isDisabled={!canEdit}
          onPress={beginReview}
        />
        {reviews.length > 0 && (
          <View>
            <FieldLabel
              text={`Earlier copies · ${reviews.length} of ${LIMITS.reviewCount}`}
            />
            {[...reviews].reverse().map(review => {
              const label = getReviewLabel(review, reviews);
              return (
                <View key={review.id} style={styles.row}>
                  <View style={styles.text}>
                    <AppText variant="bodyStrong">{label}</AppText>
                    <AppText
                      variant="caption"
                      numberOfLines={1}
                      color={colors.TEXT_MUTED}
                    >
                      {[
                        formatCount(review.state.nodes.length, 'system'),
                        review.author,
                      ]
                        .filter(Boolean)
                        .join(' · ')}
                    </AppText>
                  </View>
                  <IconButton
                    icon={Trash2}
                    color={colors.DANGER}
                    label={`Delete the review of ${label}`}
                    isDisabled={!canEdit}
                    onPress={() => setReviewToDelete(review)}
                  />
                </View>
              );
            })}
          </View>
        )}
      </PanelContent>
      <DeleteDialog
        isOpen={reviewToDelete !== undefined}
        title="Delete this review?"
        message={`The copy dated ${formatLongDate(
          reviewToDelete?.date ?? map.updatedAt,
        )} is deleted. The current ecomap stays as it is.`}
        onCancel={() => setReviewToDelete(undefined)}
        onDelete={removeReview}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.BORDER,
  },
  text: { flex: 1 },
});
