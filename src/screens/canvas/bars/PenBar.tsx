import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { colors, radii, sizes } from '../../../constants/theme';
import { useCanvas } from '../CanvasContext';
import { ColorSwatch } from '../panels/ColorSwatch';
import type { PenStyle } from '../surface/surfaceTypes';
import { FloatingBar } from './FloatingBar';

const INK_COLORS = {
  Black: colors.TEXT,
  Blue: colors.PRIMARY,
  Red: colors.DANGER,
  Green: colors.SUCCESS,
};
const STROKE_WIDTHS = { Fine: 2, Medium: 4, Broad: 8 };

export const DEFAULT_PEN_STYLE: PenStyle = {
  color: INK_COLORS.Black,
  strokeWidth: STROKE_WIDTHS.Medium,
};

interface PenBarProps {
  penStyle: PenStyle;
  onChange: (penStyle: PenStyle) => void;
}

export function PenBar({ penStyle, onChange }: PenBarProps): ReactElement {
  const { tool, selectTool } = useCanvas();

  function changePen(changes: Partial<PenStyle>): void {
    onChange({ ...penStyle, ...changes });
    selectTool('pen');
  }

  return (
    <FloatingBar style={styles.bar}>
      <View role="radiogroup" aria-label="Pen colour" style={styles.colors}>
        {Object.entries(INK_COLORS).map(([name, color]) => (
          <ColorSwatch
            key={name}
            color={color}
            name={name}
            isSelected={color === penStyle.color}
            onPress={() => changePen({ color })}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label="Pen width or eraser"
        style={styles.widths}
      >
        {Object.entries(STROKE_WIDTHS).map(([name, strokeWidth]) => (
          <Chip
            key={name}
            label={name}
            isLabelHidden
            renderGraphic={(color = colors.TEXT) => (
              <View
                style={[
                  styles.widthSample,
                  { height: strokeWidth, backgroundColor: color },
                ]}
              />
            )}
            isSelected={tool === 'pen' && strokeWidth === penStyle.strokeWidth}
            onPress={() => changePen({ strokeWidth })}
          />
        ))}
        <Chip
          label="Eraser"
          isLabelHidden
          renderGraphic={(color = colors.TEXT) => (
            <Eraser size={sizes.ICON} color={color} />
          )}
          isSelected={tool === 'eraser'}
          onPress={() => selectTool('eraser')}
        />
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', justifyContent: 'center', maxWidth: '100%' },
  colors: { flexDirection: 'row' },
  widths: { flexDirection: 'row', gap: 1 },
  widthSample: { width: 22, borderRadius: radii.PILL },
});
