import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';

interface DialogContentProps {
  title: string;
  message?: string;
  actions: ButtonProps[];
}

export function DialogContent({
  title,
  message,
  actions,
  children,
}: PropsWithChildren<DialogContentProps>): ReactElement {
  return (
    <>
      <FormScrollView contentStyle={styles.body}>
        <View style={styles.heading}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color={colors.TEXT_SECONDARY}>{message}</AppText>
          )}
        </View>
        {children}
      </FormScrollView>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} {...action} style={styles.action} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: 20, paddingBottom: 8, gap: 16 },
  heading: { gap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: 20,
    paddingTop: 12,
  },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
