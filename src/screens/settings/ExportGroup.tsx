import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ChipGroup, type ChipOption } from '../../components/common/ChipGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useSettings } from '../../contexts/AppStateContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { Settings } from '../../storage/SettingsStore';
import { SettingsGroup } from './SettingsGroup';

const FORMAT_OPTIONS: ChipOption<Settings['defaultExport']>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'png', label: 'PNG' },
  { value: 'svg', label: 'SVG' },
];

export function ExportGroup(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Export">
      <View style={styles.formatRow}>
        <AppText variant="row">Default format</AppText>
        <View style={styles.chips}>
          <ChipGroup
            label="Default format"
            isLabelHidden
            options={FORMAT_OPTIONS}
            value={settings.defaultExport}
            onChange={defaultExport => updateSettings({ defaultExport })}
          />
        </View>
      </View>
      <SwitchRow
        label="Include the legend"
        value={settings.showLegend}
        onChange={showLegend => updateSettings({ showLegend })}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  formatRow: {
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  chips: { width: 216 },
});
