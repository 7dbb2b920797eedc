import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGraphics, useSettings } from '../../../contexts/AppStateContext';
import type { ExportSource } from '../../../export/exportContent';
import { prepareFile, prepareSummary } from '../../../export/prepareExport';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { ExportOptions, type ExportChoices } from './ExportOptions';
import { ExportPreview } from './ExportPreview';
import { ShareFooter } from './ShareFooter';
import { SheetFrame } from './SheetFrame';
import { usePaper } from './usePaper';
import { useShareExport } from './useShareExport';

interface ExportSheetProps extends ExportSource {
  onClose: () => void;
}

const LANDSCAPE_MAX_WIDTH = 1040;
const PORTRAIT_MAX_WIDTH = 720;

/** Covers the screen. Mount it only while it is open. */
export function ExportSheet({
  map,
  comparison,
  comparisonDate,
  onClose,
}: ExportSheetProps): ReactElement {
  const graphics = useGraphics();
  const settings = useSettings();
  const paper = usePaper();
  const { width, height } = useWindowLayout();
  const { status, shareExport, clearFailure } = useShareExport();
  const [choices, setChoices] = useState<ExportChoices>({
    format: settings.defaultExport,
    showLegend: settings.showLegend,
    hideNames: false,
  });

  const prepared = useMemo(() => {
    const source = { map, comparison, comparisonDate };
    const { format, hideNames } = choices;
    return format === 'summary'
      ? prepareSummary(source, hideNames)
      : prepareFile(source, { ...choices, format, paper }, graphics);
  }, [map, comparison, comparisonDate, choices, paper, graphics]);

  function changeChoices(changes: Partial<ExportChoices>): void {
    clearFailure();
    setChoices({ ...choices, ...changes });
  }

  const options = (
    <ExportOptions
      choices={choices}
      onChange={changeChoices}
      isDisabled={status.kind === 'encoding' || status.kind === 'sharing'}
    />
  );
  const footer = (
    <ShareFooter
      prepared={prepared}
      status={status}
      onShare={() => shareExport(prepared)}
    />
  );

  return width > height ? (
    <SheetFrame maxWidth={LANDSCAPE_MAX_WIDTH} onClose={onClose}>
      <View style={styles.columns}>
        <ExportPreview prepared={prepared} style={styles.previewColumn} />
        <View style={styles.optionsColumn}>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.scrollContent}
          >
            {options}
          </ScrollView>
          {footer}
        </View>
      </View>
    </SheetFrame>
  ) : (
    <SheetFrame maxWidth={PORTRAIT_MAX_WIDTH} onClose={onClose}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.scrollContent}
      >
        <ExportPreview prepared={prepared} style={styles.stackedPreview} />
        {options}
      </ScrollView>
      {footer}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  columns: { height: 480, flexShrink: 1, flexDirection: 'row', gap: 24 },
  previewColumn: { flex: 1 },
  optionsColumn: { width: 320, maxWidth: '55%' },
  // The chip grid extends a few points beyond its parent, and must not scroll sideways.
  scroller: { marginHorizontal: -4 },
  scrollContent: { paddingHorizontal: 4, gap: 16 },
  stackedPreview: { width: '100%', aspectRatio: 1.28 },
});
