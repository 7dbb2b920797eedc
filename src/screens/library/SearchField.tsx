import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_FONT_SCALE } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { colors, fontNames, radii, sizes } from '../../constants/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  query,
  onChange,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, style]}>
      <Search size={sizes.ICON} color={colors.TEXT_MUTED} />
      <TextInput
        role="searchbox"
        aria-label="Search ecomaps"
        placeholder="Search"
        placeholderTextColor={colors.TEXT_MUTED}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, query === '' && styles.placeholder]}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.BUTTON,
    borderWidth: 1,
    borderColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
  },
  focused: { borderColor: colors.PRIMARY },
  placeholder: { fontFamily: fontNames[400] },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.TOUCH_TARGET,
    paddingHorizontal: 8,
    fontFamily: fontNames[500],
    fontSize: 15,
    color: colors.TEXT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
