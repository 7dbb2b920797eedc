import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContent } from './DialogContent';

interface DiscardGuardProps {
  isPromptShown: boolean;
  onUnsavedTextChange: (hasUnsavedText: boolean) => void;
  onKeepEditing: () => void;
  onDiscard: () => void;
}

const UnsavedTextContext = createContext<(hasUnsavedText: boolean) => void>(
  () => {},
);

/** While hasUnsavedText is true, the enclosing Dialog asks before it is dismissed. */
export function useReportUnsavedText(hasUnsavedText: boolean): void {
  const setHasUnsavedText = useContext(UnsavedTextContext);
  useEffect(() => {
    setHasUnsavedText(hasUnsavedText);
    return () => setHasUnsavedText(false);
  }, [hasUnsavedText, setHasUnsavedText]);
}

/** Shows a Dialog's form or the discard prompt. The hidden form stays mounted, so it keeps its text. */
export function DiscardGuard({
  isPromptShown,
  onUnsavedTextChange,
  onKeepEditing,
  onDiscard,
  children,
}: PropsWithChildren<DiscardGuardProps>): ReactElement {
  return (
    <>
      <View style={isPromptShown ? styles.hidden : styles.form}>
        <UnsavedTextContext value={onUnsavedTextChange}>
          {children}
        </UnsavedTextContext>
      </View>
      {isPromptShown && (
        <DialogContent
          title="Discard what you typed?"
          actions={[
            {
              label: 'Keep editing',
              variant: 'neutral',
              onPress: onKeepEditing,
            },
            { label: 'Discard', variant: 'danger', onPress: onDiscard },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexShrink: 1 },
  hidden: { display: 'none' },
});
