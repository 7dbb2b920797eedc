import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Spline from 'lucide-react-native/icons/spline';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  type ChipOption,
} from '../../../components/common/ChipGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { colors, sizes } from '../../../constants/theme';
import type { ExportFormat } from '../../../export/exportFormats';

export interface ExportChoices {
  format: ExportFormat;
  showLegend: boolean;
  hideNames: boolean;
}

interface ExportOptionsProps {
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
  isDisabled: boolean;
}

function createFormatOption(
  value: ExportFormat,
  label: string,
  Icon: LucideIcon,
): ChipOption<ExportFormat> {
  return {
    value,
    label,
    renderGraphic: (color = colors.TEXT_SECONDARY) => (
      <View style={styles.icon}>
        <Icon size={sizes.ICON} color={color} />
      </View>
    ),
  };
}

const FORMAT_OPTIONS = [
  createFormatOption('pdf', 'PDF', FileText),
  createFormatOption('png', 'PNG', ImageIcon),
  createFormatOption('svg', 'SVG', Spline),
  createFormatOption('summary', 'Summary', TextAlignStart),
];

export function ExportOptions({
  choices: { format, showLegend, hideNames },
  onChange,
  isDisabled,
}: ExportOptionsProps): ReactElement {
  const isSummary = format === 'summary';
  return (
    <View style={styles.container}>
      <ChipGroup
        label="Format"
        isLabelHidden
        options={FORMAT_OPTIONS}
        value={format}
        onChange={value => onChange({ format: value })}
        isDisabled={isDisabled}
      />
      <View>
        <SwitchRow
          label="Include the legend"
          description={
            isSummary
              ? 'A written summary has no legend.'
              : 'Explains the line styles on this ecomap.'
          }
          value={showLegend && !isSummary}
          onChange={value => onChange({ showLegend: value })}
          isDisabled={isDisabled || isSummary}
        />
        <SwitchRow
          label="Hide names"
          description="Uses neutral labels. Leaves out notes, drawing, dates and case details."
          value={hideNames}
          onChange={value => onChange({ hideNames: value })}
          isDisabled={isDisabled}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  icon: { marginVertical: 2 },
});
