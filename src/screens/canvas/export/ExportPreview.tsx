import { useMemo, useState, type ReactElement } from 'react';
import {
  Image,
  PixelRatio,
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors, FLOATING_SHADOW, radii } from '../../../constants/theme';
import { useGraphics } from '../../../contexts/AppStateContext';
import { getBoundsSize } from '../../../diagram/geometry';
import type { ExportPage } from '../../../export/page/composePage';
import type {
  PreparedExport,
  PreparedFile,
} from '../../../export/prepareExport';
import { getPngScale, writePng } from '../../../export/writePng';

interface ExportPreviewProps {
  prepared: PreparedExport;
  style: StyleProp<ViewStyle>;
}

function describeFile({ format, page, paper }: PreparedFile): string {
  const { width, height } = getBoundsSize(page.bounds);
  const scale = getPngScale(page.bounds);
  const descriptions = {
    pdf: `${paper.name} landscape`,
    png: `${Math.round(width * scale)} × ${Math.round(height * scale)} pixels`,
    svg: 'Sharp at any size',
  };
  return descriptions[format];
}

function PageImage({
  page,
  frame,
}: {
  page: ExportPage;
  frame: LayoutRectangle;
}): ReactElement {
  const graphics = useGraphics();
  const { width, height } = getBoundsSize(page.bounds);
  const scale = Math.min(frame.width / width, frame.height / height);
  const source = useMemo(() => {
    const png = writePng(page, graphics, scale * PixelRatio.get());
    return { uri: `data:image/png;base64,${png}` };
  }, [page, graphics, scale]);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of ${page.title}`}
      style={[styles.page, { width: width * scale, height: height * scale }]}
    >
      <Image
        aria-hidden
        source={source}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function FilePreview({ file }: { file: PreparedFile }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle>();
  return (
    <>
      <View
        style={styles.pageFrame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        {frame && Math.min(frame.width, frame.height) > 0 && (
          <PageImage page={file.page} frame={frame} />
        )}
      </View>
      <View style={styles.caption}>
        <AppText
          variant="captionStrong"
          color={colors.TEXT_SECONDARY}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {file.fileName}
        </AppText>
        <AppText
          variant="caption"
          color={colors.TEXT_MUTED}
          style={styles.details}
        >
          {describeFile(file)}
        </AppText>
      </View>
    </>
  );
}

function SummaryPreview({ text }: { text: string }): ReactElement {
  return (
    <ScrollView
      role="region"
      aria-label="Preview of the written summary"
      tabIndex={0}
      nestedScrollEnabled
      style={styles.summary}
      contentContainerStyle={styles.summaryContent}
    >
      {text.split('\n\n').map((section, index) => (
        <AppText key={index}>{section}</AppText>
      ))}
    </ScrollView>
  );
}

export function ExportPreview({
  prepared,
  style,
}: ExportPreviewProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {prepared.format === 'summary' ? (
        <SummaryPreview text={prepared.text} />
      ) : (
        <FilePreview file={prepared} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    padding: 12,
    gap: 8,
    borderRadius: radii.CARD,
    backgroundColor: colors.BACKGROUND,
  },
  pageFrame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: {
    position: 'absolute',
    backgroundColor: colors.SURFACE,
    boxShadow: FLOATING_SHADOW,
  },
  caption: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  fileName: { flexShrink: 1 },
  details: { flexShrink: 0, maxWidth: '65%' },
  summary: {
    flex: 1,
    borderRadius: radii.FIELD,
    backgroundColor: colors.SURFACE,
  },
  summaryContent: { padding: 16, gap: 12 },
});
