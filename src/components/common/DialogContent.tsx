import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { InlineNotice } from './InlineNotice';

interface DialogContentProps {
  title: string;
  message?: string;
  errorMessage?: string;
  actions?: ButtonProps[];
  /** For a list of choices: the title stays above it, beside a Close button. */
  closeAction?: { onPress: () => void; isDisabled?: boolean };
}

export function DialogContent({
  title,
  message,
  errorMessage,
  actions,
  closeAction,
  children,
}: PropsWithChildren<DialogContentProps>): ReactElement {
  // One Dialog can show several contents in turn, and the platform announces only the first.
  const titleRef = useScreenReaderFocus();
  const heading = (
    <View ref={titleRef} accessible role="heading" style={styles.title}>
      <AppText variant="section" numberOfLines={closeAction && 2}>
        {title}
      </AppText>
    </View>
  );
  return (
    <>
      {closeAction && (
        <View style={styles.header}>
          {heading}
          <IconButton icon={X} label="Close" {...closeAction} />
        </View>
      )}
      <FormScrollView
        contentStyle={[styles.body, closeAction && styles.listBody]}
      >
        <View style={styles.introduction}>
          {!closeAction && heading}
          {message !== undefined && (
            <AppText color={colors.TEXT_SECONDARY}>{message}</AppText>
          )}
        </View>
        {children}
      </FormScrollView>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <InlineNotice kind="error" message={errorMessage} />
        </View>
      )}
      {actions && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 12,
    paddingBottom: 4,
    paddingLeft: 20,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  body: { padding: 20, paddingBottom: 8, gap: 16 },
  listBody: { paddingTop: 0, paddingBottom: 16, gap: 12 },
  introduction: { gap: 8 },
  error: { paddingHorizontal: 20, paddingVertical: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: 20,
    paddingTop: 12,
  },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
