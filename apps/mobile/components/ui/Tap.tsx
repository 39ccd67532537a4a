import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/constants/tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: thumb-sized, with feedback. */
export function Tap({ style, role = 'button', disabled, onPress, ...rest }: TapProps) {
  // On the web only buttons answer the space bar by themselves.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string } & Parameters<NonNullable<TapProps['onPress']>>[0]) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
