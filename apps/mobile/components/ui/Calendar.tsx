import dayjs from 'dayjs';
import DatePicker from 'react-native-ui-datepicker';
import { colors, corners, sizes, typeScale } from '@/constants/tokens';
import { Icon } from './Icon';
import { useLook } from './look';

const arrow = {
  minWidth: sizes.touch,
  minHeight: sizes.touch,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const arrows = { IconPrev: <Icon name="chevron-back" />, IconNext: <Icon name="chevron-forward" /> };

/** A month of days, as `YYYY-MM-DD`. It is heavy: only `DayField` loads it, when asked to. */
export default function Calendar({ value, onChange }: { value: string | null; onChange(day: string): void }) {
  const { main, onMain, accent } = useLook();
  const heading = { ...typeScale.row, color: colors.text };
  return (
    <DatePicker
      mode="single"
      date={value ? dayjs(value) : undefined}
      onChange={({ date }) => onChange(dayjs(date).format('YYYY-MM-DD'))}
      disableMonthPicker
      disableYearPicker
      components={arrows}
      styles={{
        button_prev: arrow,
        button_next: arrow,
        month_selector_label: heading,
        year_selector_label: heading,
        weekday_label: { ...typeScale.caption, color: colors.secondary },
        day: { borderRadius: corners.control },
        day_label: { ...typeScale.reading, color: colors.text },
        today: { borderWidth: 1, borderColor: accent },
        selected: { backgroundColor: main },
        selected_label: { color: onMain },
      }}
    />
  );
}
