import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenFrameProps {
  /** A title, which gets a back button, or the header's whole content. */
  header: string | ReactElement;
  backgroundColor?: string;
}

function TitleHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.titleHeader}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="header"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

/** Applies the top and side insets. Scrolling content adds the bottom inset itself. */
export function ScreenFrame({
  header,
  backgroundColor = colors.SURFACE,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const safeArea = useSafeAreaInsets();
  const sidePadding = {
    paddingLeft: safeArea.left,
    paddingRight: safeArea.right,
  };
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View style={[styles.header, sidePadding, { paddingTop: safeArea.top }]}>
        {typeof header === 'string' ? <TitleHeader title={header} /> : header}
      </View>
      <View style={[styles.fill, sidePadding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    backgroundColor: colors.SURFACE,
    borderBottomWidth: 1,
    borderBottomColor: colors.BORDER,
  },
  titleHeader: {
    minHeight: 56,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginRight: sizes.TOUCH_TARGET, textAlign: 'center' },
});
