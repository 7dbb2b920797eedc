import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessBanner } from '../../components/access/AccessBanner';
import { AppText } from '../../components/common/AppText';
import { Button, type ButtonProps } from '../../components/common/Button';
import { routeNames } from '../../constants/navigation';
import { colors, sizes } from '../../constants/theme';
import {
  useLibrary,
  useLibraryState,
  useSettings,
} from '../../contexts/AppStateContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { cardStyles } from './cardStyles';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  action: ButtonProps;
}

function Notice({ icon: Icon, message, action }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={[cardStyles.card, styles.notice, styles.spacing]}>
      <Icon size={sizes.ICON} color={colors.WARNING_TEXT} />
      <AppText style={styles.message}>{message}</AppText>
      <Button variant="link" {...action} />
    </View>
  );
}

/** What the user should know about their plan and storage, above the cards. */
export function LibraryNotices(): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const { status, entries, cloudStatus } = useLibraryState();
  const { storage } = useSettings();
  return (
    <>
      <AccessBanner style={styles.spacing} />
      {storage === 'cloud' &&
        cloudStatus !== 'available' &&
        status === 'ready' &&
        entries.length > 0 && (
          <Notice
            icon={CloudOff}
            message="Your cloud drive can't be reached, so some ecomaps may be missing here."
            action={{
              label: 'Check storage',
              onPress: () => navigation.navigate(routeNames.SETTINGS),
            }}
          />
        )}
      {status === 'failed' && entries.length > 0 && (
        <Notice
          icon={FolderX}
          message="Couldn't check for changes, so this list may be out of date."
          action={{ label: 'Try again', onPress: () => library.refresh() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: 16 },
  notice: {
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 12,
    borderColor: colors.NOTE_BORDER,
    backgroundColor: colors.NOTE,
  },
  message: { flexGrow: 1, flexBasis: 200 },
});
