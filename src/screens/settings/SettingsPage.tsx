import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const MAX_COLUMN_WIDTH = 664;

/** The content container of a scroll view: one centred column, clear of the home bar. */
export function usePageContentStyle(): ViewStyle {
  const { screenMargin } = useWindowLayout();
  const safeArea = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: screenMargin,
    paddingTop: 20,
    paddingBottom: safeArea.bottom + 32,
  };
}

export function SettingsPage({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <ScreenFrame header={title}>
      {/* Focusable, so that a keyboard can scroll a page without controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={usePageContentStyle()}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
