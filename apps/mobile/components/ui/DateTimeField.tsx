import dayjs from 'dayjs';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { Unfolded } from '@/lib/device/keyboard';
import { patientImport } from '@/lib/device/patientImport';
import { Button, IconButton } from './Button';
import { Chips } from './Choices';
import { Labelled } from './Field';
import { Icon, type IconName } from './Icon';
import { useLook } from './look';
import { Column, Inline } from './Stack';
import { Loading } from './States';
import { Tap } from './Tap';
import { Text } from './Text';

const Calendar = lazy(() => patientImport(() => import('./Calendar')));

interface Props {
  label: string;
  value: string | null;
  onChange(value: string): void;
  /** Makes the field optional. */
  onClear?(): void;
  hint?: string;
  error?: string;
}

interface FoldProps extends Omit<Props, 'onChange' | 'value'> {
  icon: IconName;
  shown: string | null;
  empty: string;
  children(close: () => void): ReactNode;
}

/** The picker unfolds in place, so the field also works inside a sheet. */
function Fold({ icon, shown, empty, onClear, children, ...labels }: FoldProps) {
  const [open, setOpen] = useState(false);
  return (
    <Labelled {...labels}>
      <Inline gap="xs">
        <Tap
          aria-label={`${labels.label}: ${shown ?? empty}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.control}
        >
          <Icon name={icon} />
          <Text step="reading" tone={shown ? undefined : 'secondary'} style={styles.fill}>
            {shown ?? empty}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.secondary} />
        </Tap>
        {shown && onClear && (
          <IconButton icon="close" label={`Clear ${labels.label.toLowerCase()}`} onPress={onClear} />
        )}
      </Inline>
      {open && <Unfolded>{children(() => setOpen(false))}</Unfolded>}
    </Labelled>
  );
}

/** A calendar day as `YYYY-MM-DD`, in no time zone. */
export function DayField({ value, onChange, ...rest }: Props) {
  const near = ['Today', 'Tomorrow'].map((label, days) => ({
    label,
    value: dayjs().add(days, 'day').format('YYYY-MM-DD'),
  }));
  return (
    <Column gap="hair">
      <Fold {...rest} icon="calendar-outline" shown={value && dayjs(value).format('dddd, MMMM D')} empty="Choose a day">
        {(close) => (
          <Suspense fallback={<Loading />}>
            <Calendar
              value={value}
              onChange={(day) => {
                onChange(day);
                close();
              }}
            />
          </Suspense>
        )}
      </Fold>
      <Chips label={`${rest.label} shortcuts`} options={near} value={value ?? undefined} onChange={onChange} />
    </Column>
  );
}

/** Read from the text itself: no time zone or clock change can move it. */
export function clockLabel(time: string) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

const twoDigits = (number: number) => String(number).padStart(2, '0');
const twelve = Array.from({ length: 12 }, (_, index) => index);
const hours = twelve.map((hour) => ({ value: hour, label: String(hour || 12) }));
const minutes = twelve.map((step) => ({ value: step * 5, label: `:${twoDigits(step * 5)}` }));
const halves = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

function Keys({ label, options, value, onChange }: Parameters<typeof Chips<number>>[0]) {
  const { main, onMain } = useLook();
  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={[styles.key, on && { backgroundColor: main }]}
          >
            <Text step="row" center color={on ? onMain : colors.text}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** A time of day as `HH:mm`, in no time zone. */
export function TimeField({ value, onChange, ...rest }: Props) {
  const [hour = 9, minute = 0] = value?.split(':').map(Number) ?? [];
  const half = hour < 12 ? 0 : 12;
  const set = (newHour: number, newMinute: number) => onChange(`${twoDigits(newHour)}:${twoDigits(newMinute)}`);
  const chosen = (number: number) => (value ? number : undefined);
  const shown = value && clockLabel(value);
  return (
    <Fold {...rest} icon="time-outline" shown={shown} empty="Choose a time">
      {(close) => (
        <Column gap="sm">
          <Keys label="Hour" options={hours} value={chosen(hour % 12)} onChange={(to) => set(to + half, minute)} />
          <Keys label="Minutes" options={minutes} value={chosen(minute)} onChange={(to) => set(hour, to)} />
          <Keys
            label="AM or PM"
            options={halves}
            value={chosen(half)}
            onChange={(to) => set((hour % 12) + to, minute)}
          />
          <Button kind="link" label="Done" onPress={close} />
        </Column>
      )}
    </Fold>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    backgroundColor: colors.card,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.control,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: corners.control, backgroundColor: colors.quiet },
  key: { flexBasis: '16%', flexGrow: 1, borderRadius: corners.control },
});
