import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Plan } from '@guestbook/domain/contract/plans';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Empty } from '@/components/ui/States';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { usePlans } from '@/lib/hooks/plans';
import { GuestScreen } from '../guest/GuestScreen';
import { LoadedOnline } from '../guest/LoadedOnline';
import { TitleSheet } from './TitleSheet';

function summaryOf({ items, shareToken }: Plan) {
  const days = new Set([items[0], items.at(-1)].map((item) => item && dayjs(item.day).format('MMM D')));
  return [[...days].join(' to '), plural(items.length, 'item'), shareToken && 'Shared'].filter(Boolean).join(' · ');
}

export function Plans() {
  const { code } = useGuidebook();
  const query = usePlans();
  const [starting, setStarting] = useState(false);
  const openPlan = (id: string) => router.push(`/g/${code}/plans/${id}`);
  return (
    <GuestScreen
      title="My plans"
      footer={query.data && <Button kind="main" icon="add" label="New plan" onPress={() => setStarting(true)} />}
    >
      <LoadedOnline offline="Plans need a connection" query={query}>
        {(plans) =>
          plans.length === 0 ? (
            <Empty
              icon="calendar-outline"
              title="No plans yet"
              detail="Lay out your days, and share them with the people you travel with."
            />
          ) : (
            <Card rows>
              {plans.map((plan) => (
                <Row
                  key={plan.id}
                  icon="calendar-outline"
                  title={plan.title}
                  detail={summaryOf(plan)}
                  onPress={() => openPlan(plan.id)}
                />
              ))}
            </Card>
          )
        }
      </LoadedOnline>
      {starting && <TitleSheet onStarted={openPlan} onClose={() => setStarting(false)} />}
    </GuestScreen>
  );
}
