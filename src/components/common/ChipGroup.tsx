import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, type ChipContent } from './Chip';
import { FieldLabel } from './FieldLabel';
import { Grid } from './Grid';

export interface ChipOption<T> extends ChipContent {
  value: T;
}

interface ChipGroupProps<T> {
  label: string;
  isLabelHidden?: boolean;
  options: ChipOption<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Defaults to one row, or to two columns at large text sizes. */
  columnCount?: number;
  isDisabled?: boolean;
}

const LARGE_FONT_SCALE = 1.15;

export function ChipGroup<T extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  columnCount,
  isDisabled,
}: ChipGroupProps<T>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const defaultColumnCount =
    fontScale > LARGE_FONT_SCALE && options.length > 3 ? 2 : options.length;
  return (
    <View>
      {!isLabelHidden && <FieldLabel text={label} />}
      <Grid
        role="radiogroup"
        aria-label={label}
        columnCount={columnCount ?? defaultColumnCount}
        gap={6}
      >
        {options.map(({ value: optionValue, ...content }) => (
          <Chip
            key={optionValue}
            {...content}
            isSelected={optionValue === value}
            isDisabled={isDisabled}
            onPress={() => onChange(optionValue)}
            style={styles.chip}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
