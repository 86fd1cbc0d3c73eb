import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { isSecondTap } from '@/lib/platform/second-tap';
import { TOUCH_TARGET } from '@/lib/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onLayout'> {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, however quick. Otherwise a double tap is one tap. */
  repeats?: boolean;
}

/** Everything that can be tapped: tall enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, repeats, onPress, ...props }: Props) {
  return (
    <Pressable
      role="button"
      onPress={(event) => (!isSecondTap(event) || repeats) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET }, dimmed: { opacity: 0.55 } });
