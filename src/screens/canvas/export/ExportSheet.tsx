import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Comparison } from '../../../domain/comparison';
import type { Ecomap } from '../../../domain/ecomap';

interface ExportSheetProps {
  map: Ecomap;
  comparison?: Comparison;
  /** The date of comparison.earlierState, as YYYY-MM-DD. */
  comparisonDate?: string;
  onClose: () => void;
}

export function ExportSheet({ map, onClose }: ExportSheetProps): ReactElement {
  return (
    <BottomSheet accessible={false} enablePanDownToClose onClose={onClose}>
      <BottomSheetView>
        <Text>{map.title}</Text>
      </BottomSheetView>
    </BottomSheet>
  );
}
