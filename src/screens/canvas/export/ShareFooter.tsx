import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { InlineNotice } from '../../../components/common/InlineNotice';
import { colors, radii } from '../../../constants/theme';
import type { PreparedExport } from '../../../export/prepareExport';
import {
  getPngScale,
  MAX_PNG_PIXEL_COUNT,
  PNG_SCALE,
} from '../../../export/writePng';
import type { ShareStatus } from './useShareExport';

interface ShareFooterProps {
  prepared: PreparedExport;
  status: ShareStatus;
  onShare: () => void;
}

const PIXEL_LIMIT_MESSAGE = `This ecomap covers a very large area, so the PNG is reduced to ${
  MAX_PNG_PIXEL_COUNT / 1_000_000
} megapixels. Choose PDF or SVG to keep every detail.`;

function ProgressBar({ progress }: { progress: number }): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Export progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

export function ShareFooter({
  prepared,
  status,
  onShare,
}: ShareFooterProps): ReactElement {
  const { format } = prepared;
  const formatName = format === 'summary' ? format : format.toUpperCase();
  const labels = {
    idle: `Share ${formatName}`,
    encoding: `Preparing ${formatName}…`,
    sharing: `Sharing ${formatName}…`,
    failed: 'Try again',
  };
  const isFailed = status.kind === 'failed';
  const isReduced =
    format === 'png' && getPngScale(prepared.page.bounds) < PNG_SCALE;
  return (
    <View style={styles.container}>
      {status.kind === 'encoding' && <ProgressBar progress={status.progress} />}
      {isFailed && <InlineNotice kind="error" message={status.message} />}
      {isReduced && !isFailed && (
        <InlineNotice kind="warning" message={PIXEL_LIMIT_MESSAGE} />
      )}
      <Button
        label={labels[status.kind]}
        icon={isFailed ? RotateCw : Share}
        isBusy={status.kind === 'encoding' || status.kind === 'sharing'}
        onPress={onShare}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 16, gap: 8 },
  // It sits in the top padding, so that showing it does not resize the sheet.
  track: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: 0,
    height: 4,
    borderRadius: radii.PILL,
    backgroundColor: colors.BORDER,
  },
  bar: { height: 4, borderRadius: radii.PILL, backgroundColor: colors.PRIMARY },
  button: { minHeight: 48 },
});
