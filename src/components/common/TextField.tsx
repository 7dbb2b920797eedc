import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fontNames, radii, sizes } from '../../constants/theme';
import { countCodePoints, limitTextChange } from '../../domain/text';
import { AppText, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { FocusedFieldContext } from './FormScrollView';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. */
  maxLength: number;
  isCountHidden?: boolean;
  errorMessage?: string;
}

/** False while a Dialog is appearing, when Android would give a field the focus but no keyboard. */
export const CanFocusContext = createContext(true);

/** The share of maxLength from which the count shows without focus. */
const COUNT_THRESHOLD = 0.8;

export function TextField({
  label,
  isLabelHidden,
  value,
  onChangeText,
  maxLength,
  isCountHidden,
  errorMessage,
  multiline,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);
  const inputRef = useRef<TextInput>(null);
  const canFocus = useContext(CanFocusContext);
  // With the native autoFocus, iOS ignores selectTextOnFocus.
  useEffect(() => {
    if (autoFocus && canFocus) {
      inputRef.current?.focus();
    }
  }, [autoFocus, canFocus]);
  const length = countCodePoints(value);
  const isCountShown =
    !isCountHidden &&
    !props.readOnly &&
    (isFocused || length >= COUNT_THRESHOLD * maxLength);
  return (
    <View ref={fieldRef} collapsable={false}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <View
        style={[
          styles.frame,
          !multiline && styles.singleLineFrame,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={text =>
            onChangeText(limitTextChange(value, text, maxLength))
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          multiline={multiline}
          autoComplete="off"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.TEXT_MUTED}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            value === '' && styles.placeholder,
          ]}
          {...props}
        />
        {isCountShown && (
          <AppText
            variant="caption"
            color={
              length >= maxLength ? colors.WARNING_TEXT : colors.TEXT_MUTED
            }
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.count, multiline && styles.multilineCount]}
          >
            {length}/{maxLength}
          </AppText>
        )}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.FIELD,
    borderWidth: 1,
    borderColor: colors.BORDER,
    backgroundColor: colors.BACKGROUND,
  },
  singleLineFrame: { flexDirection: 'row', alignItems: 'center' },
  focused: {
    borderColor: colors.PRIMARY,
    backgroundColor: colors.PRIMARY_TINT,
  },
  invalid: { borderColor: colors.DANGER },
  input: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontSize: 15,
    color: colors.TEXT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  singleLineInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.TOUCH_TARGET,
    fontFamily: fontNames[500],
  },
  multilineInput: {
    minHeight: 76,
    maxHeight: 160,
    fontFamily: fontNames[400],
    textAlignVertical: 'top',
  },
  placeholder: { fontFamily: fontNames[400] },
  count: { paddingRight: 12 },
  multilineCount: { alignSelf: 'flex-end', paddingBottom: 6 },
});
