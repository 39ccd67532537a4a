import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, sizes, space, tones } from '@/constants/tokens';
import { tapFeedback } from '@/lib/device/haptics';
import { Icon, type IconName } from './Icon';
import { useLook } from './look';
import { CountBadge } from './Pill';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): unknown;
  /** One `main` a screen. `link` has no box; `danger` is outlined; `destroy` is filled, for confirmations. */
  kind?: 'main' | 'outline' | 'link' | 'danger' | 'destroy';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** What screen readers say, when the label alone is ambiguous. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'outline', icon, busy, disabled, spoken, style }: Props) {
  const look = useLook();
  const { ink, fill, line } = {
    main: { ink: look.onMain, fill: look.main, line: look.main },
    outline: { ink: colors.text, fill: colors.card, line: colors.line },
    link: { ink: look.accent, fill: 'transparent', line: 'transparent' },
    danger: { ink: tones.bad.text, fill: colors.card, line: tones.bad.line },
    destroy: { ink: colors.onMain, fill: tones.bad.text, line: tones.bad.text },
  }[kind];

  return (
    <Tap
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        if (kind === 'main') tapFeedback();
        onPress();
      }}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: line },
        kind === 'main' && styles.main,
        kind === 'link' && styles.link,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text step="row" color={ink} center>
        {label}
      </Text>
    </Tap>
  );
}

type IconProps = Pick<Props, 'label' | 'onPress' | 'disabled' | 'style'> & {
  icon: IconName;
  color?: string;
  count?: number;
};

export function IconButton({ icon, label, onPress, color, count = 0, disabled, style }: IconProps) {
  return (
    <Tap
      aria-label={count ? `${label}, ${count} new` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.icon, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

/** The round add button. Lists under it need `ADD_BUTTON_CLEARANCE` at their end. */
export function AddButton({ label, onPress }: Pick<Props, 'label' | 'onPress'>) {
  const { main, onMain } = useLook();
  return (
    <IconButton
      icon="add"
      label={label}
      onPress={onPress}
      color={onMain}
      style={[styles.add, { backgroundColor: main }]}
    />
  );
}

export const ADD_BUTTON_CLEARANCE = sizes.addButton + space.huge;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  main: { minHeight: 48 },
  link: { paddingHorizontal: space.xs },
  disabled: { opacity: 0.45 },
  icon: { flexDirection: 'row', alignItems: 'center', borderRadius: corners.control },
  count: { marginLeft: -space.sm, marginBottom: space.xl },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: corners.round,
    boxShadow: `0 4px 12px -4px ${colors.scrim}`,
  },
});
