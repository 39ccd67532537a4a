import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { useLook } from './look';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Words {
  title: string;
  detail?: string;
}

function RowWords({ title, detail }: Words) {
  return (
    <Column gap="hair" grow>
      <Text step="row">{title}</Text>
      {detail ? <Text tone="secondary">{detail}</Text> : null}
    </Column>
  );
}

interface RowProps extends Words {
  icon?: IconName;
  leading?: ReactNode;
  /** Shown inside the row's own touch area: a pill, a count. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  controls?: ReactNode;
  onPress?(): void;
}

/** A hairline row of a list. */
export function Row({ icon, leading, trailing, controls, onPress, ...words }: RowProps) {
  const Box = onPress ? Tap : View;
  return (
    <View style={styles.line}>
      <Box {...(onPress && { onPress })} style={styles.row}>
        {icon ? <Icon name={icon} size={22} /> : leading}
        <RowWords {...words} />
        {trailing ? <View>{trailing}</View> : null}
        {onPress && !controls && <Icon name="chevron-forward" size={18} color={colors.secondary} />}
      </Box>
      {controls}
    </View>
  );
}

export interface OnOff {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchMark({ on }: { on: boolean }) {
  const { accent } = useLook();
  return (
    <View style={[styles.track, on && { backgroundColor: accent, alignItems: 'flex-end' }]}>
      <View style={styles.knob} />
    </View>
  );
}

export function SwitchRow({ value, onChange, disabled, ...words }: Words & OnOff) {
  return (
    <View style={styles.line}>
      <Tap role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
        <RowWords {...words} />
        <SwitchMark on={value} />
      </Tap>
    </View>
  );
}

function CheckMark({ on, round }: { on: boolean; round?: boolean }) {
  const { main, onMain } = useLook();
  return (
    <View style={[styles.box, round && styles.round, on && { backgroundColor: main, borderColor: main }]}>
      {on && <Icon name="checkmark" size={18} color={onMain} />}
    </View>
  );
}

type CheckProps = Words & OnOff & Pick<RowProps, 'controls'> & { role?: 'checkbox' | 'radio' };

export function CheckRow({ value, onChange, disabled, controls, role = 'checkbox', ...words }: CheckProps) {
  return (
    <View style={styles.line}>
      <Tap role={role} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
        <CheckMark on={value} round={role === 'radio'} />
        <RowWords {...words} />
      </Tap>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderBottomWidth: 1, borderColor: colors.line },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52, paddingVertical: space.md },
  track: { width: 46, padding: 3, borderRadius: corners.round, backgroundColor: colors.control },
  knob: { width: 22, height: 22, borderRadius: corners.round, backgroundColor: colors.card },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  round: { borderRadius: corners.round },
});
