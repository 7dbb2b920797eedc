import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columnCount: number;
  gap: number;
}

/** Lays its children out in columns of equal width. A child with flexGrow fills its row's height. */
export function Grid({
  columnCount,
  gap,
  children,
  ...props
}: PropsWithChildren<GridProps>): ReactElement {
  const cellStyle = {
    // Just under an equal share, because Yoga's float rounding can wrap an exact fit.
    width: `${Math.floor(9999 / columnCount) / 100}%`,
    padding: gap / 2,
  } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]} {...props}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
