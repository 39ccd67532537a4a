import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { SharedPlan } from '@guestbook/domain/contract/plans';
import { Card, Section } from '@/components/ui/Card';
import { clockLabel } from '@/components/ui/DateTimeField';
import { Row } from '@/components/ui/Row';

type Item = SharedPlan['items'][number];

interface Props<One> {
  items: One[];
  onOpen?(item: One): void;
  controls?(item: One, before: One | undefined, after: One | undefined): ReactNode;
}

/** A plan's items, which arrive in order, under a heading for each day. */
export function PlanDays<One extends Item & { id?: string }>({ items, onOpen, controls }: Props<One>) {
  return [...new Set(items.map(({ day }) => day))].sort().map((day) => (
    <Section
      key={day}
      title={dayjs(day).format(dayjs(day).isSame(dayjs(), 'year') ? 'dddd, MMMM D' : 'dddd, MMMM D, YYYY')}
    >
      <Card rows>
        {items
          .filter((item) => item.day === day)
          .map((item, index, ofDay) => (
            <Row
              key={item.id ?? index}
              title={item.label}
              detail={[item.time && clockLabel(item.time), item.notes].filter(Boolean).join(' · ')}
              onPress={onOpen && (() => onOpen(item))}
              controls={controls?.(item, ofDay[index - 1], ofDay[index + 1])}
            />
          ))}
      </Card>
    </Section>
  ));
}
