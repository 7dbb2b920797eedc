import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii } from '../../../constants/theme';
import { useAccess } from '../../../contexts/AccessContext';
import type { Template } from '../../../domain/templates';
import { cardStyles } from '../cardStyles';

interface TemplateButtonProps {
  template: Template;
  onSelect: (template: Template) => void;
  style: StyleProp<ViewStyle>;
}

/** A card that carries a lock badge while the plan does not include template. */
export function TemplateButton({
  template,
  onSelect,
  style,
  children,
}: PropsWithChildren<TemplateButtonProps>): ReactElement {
  const { canUsePremiumTemplates } = useAccess();
  const isLocked = template.premium && !canUsePremiumTemplates;
  return (
    <Pressable
      role="button"
      aria-label={`${template.name} template${
        isLocked ? ', needs Unlimited' : ''
      }`}
      accessibilityHint={template.description}
      onPress={() => onSelect(template)}
      style={({ pressed }) => [
        cardStyles.card,
        style,
        pressed && cardStyles.pressed,
      ]}
    >
      {children}
      {isLocked && (
        <View style={styles.lockBadge}>
          <Lock size={14} color={colors.PRIMARY_TEXT} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lockBadge: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 6,
    borderRadius: radii.PILL,
    backgroundColor: colors.PRIMARY_TINT,
  },
});
