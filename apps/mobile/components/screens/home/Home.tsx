import { router } from 'expo-router';
import { memo, useState } from 'react';
import { plural } from '@guestbook/domain/words';
import { AddButton, Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Empty, Loading } from '@/components/ui/States';
import { UnderHeader } from '@/components/ui/UnderHeader';
import { space } from '@/constants/tokens';
import { useMemberships } from '@/lib/hooks/team';
import { useHeldWhileCovered } from '@/lib/hooks/useHeldWhileCovered';
import { useWorkspace, type PropertyRow } from '@/lib/hooks/workspace';
import { AlertsOffer } from '../notifications/AlertsOffer';
import { Bell } from '../notifications/Bell';
import { SyncLine } from '../unsent/SyncLine';
import { PropertyList } from './PropertyList';
import { statusOf } from './StatusCounts';

const addProperty = () => router.push('/properties/new');

function OtherWaysIn({ onTeam, worksForOthers = onTeam }: { onTeam: boolean; worksForOthers?: boolean }) {
  return (
    <Column gap="hair">
      <Button
        kind="link"
        label={onTeam ? 'Join another team' : 'Enter an invitation code'}
        onPress={() => router.push('/join')}
      />
      {worksForOthers && <Button kind="link" label="Add a property of your own" onPress={addProperty} />}
    </Column>
  );
}

function NoProperties() {
  const memberships = useMemberships();
  if (memberships.isPending) return <Loading />;
  const onTeam = Boolean(memberships.data?.items.length);
  const formerHost = memberships.data?.formerHostName;
  return (
    <>
      {/* Someone taken off their last team may still hold work that was refused. */}
      <SyncLine hideWhenSent={!onTeam} />
      {onTeam ? (
        <Empty
          icon="people-outline"
          title="No properties assigned yet"
          detail="They appear here as soon as your host assigns them to you."
        />
      ) : formerHost ? (
        <Empty
          icon="people-outline"
          title={`You are no longer on ${formerHost}'s team`}
          detail="Its properties were removed from this device. A new invitation brings you back."
        />
      ) : (
        <Empty
          icon="home-outline"
          title="Add your first property"
          detail="Write its guidebook, share it with a QR code, and see when it is ready for the next guests."
          action={{ label: 'Add property', onPress: addProperty }}
        />
      )}
      <OtherWaysIn onTeam={onTeam} worksForOthers={onTeam || Boolean(formerHost)} />
    </>
  );
}

function readiness(properties: PropertyRow[]) {
  if (properties.length < 2) return undefined;
  const ready = properties.filter((property) => statusOf(property) === 'ready').length;
  return `${ready.toLocaleString('en-US')} of ${plural(properties.length, 'property', 'properties')} ready`;
}

const HomeScreen = memo(function HomeScreen(query: ReturnType<typeof useWorkspace>) {
  const all = query.data ?? [];
  const hosts = all.some(({ access }) => access.isOwner);
  return (
    <Screen
      title="Properties"
      subtitle={readiness(all)}
      scroll={all.length === 0}
      actions={<Bell />}
      floating={hosts && <AddButton label="Add property" onPress={addProperty} />}
    >
      <Loaded query={query}>
        {(properties) =>
          properties.length === 0 ? (
            <NoProperties />
          ) : (
            <UnderHeader>
              <PropertyList
                properties={properties}
                refresh={query.refetch}
                footer={
                  <Column style={end}>
                    <AlertsOffer />
                    {!hosts && <OtherWaysIn onTeam />}
                  </Column>
                }
              />
            </UnderHeader>
          )
        }
      </Loaded>
    </Screen>
  );
});

/** It stays mounted under the board, where it must not hold up a tick. */
export function Home() {
  const { data, error, refetch } = useWorkspace();
  // `refetch` is new at each render, and any one of them will do.
  const [reload] = useState(() => refetch);
  return <HomeScreen data={useHeldWhileCovered(data)} error={error} refetch={reload} />;
}

const end = { paddingTop: space.sm };
