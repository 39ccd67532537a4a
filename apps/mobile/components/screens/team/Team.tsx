import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { matching } from '@guestbook/domain/search/matching';
import { plural } from '@guestbook/domain/words';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SEARCH_FROM, SearchField } from '@/components/ui/SearchField';
import { Empty } from '@/components/ui/States';
import { useMembers } from '@/lib/hooks/team';
import { draftNames, useDraftNames } from '@/lib/hooks/useDraftNames';
import { Bell } from '../notifications/Bell';
import { DraftMark } from '../property/Unsaved';
import { Avatar } from './Avatar';
import { nameOf, Status } from './memberStatus';
import { useOwnProperties, type OwnProperty } from './useOwnProperties';

const LONGEST_LIST = 40;

const invite = () => router.push('/team/invite');

function propertiesLine({ propertyIds }: TeamMember, properties: OwnProperty[] = []): string {
  if (propertyIds.length === 0) return 'No properties yet';
  const names = propertyIds.length <= 2 ? properties.filter(({ id }) => propertyIds.includes(id)) : [];
  const listed = names.map(({ name }) => name).join(', ');
  return names.length === propertyIds.length && (names.length === 1 || listed.length <= LONGEST_LIST)
    ? listed
    : plural(propertyIds.length, 'property', 'properties');
}

const invitationsFirst = (a: TeamMember, b: TeamMember) =>
  Number(a.status === 'active') - Number(b.status === 'active') || nameOf(a).localeCompare(nameOf(b));

function Members({ members }: { members: TeamMember[] }) {
  const [search, setSearch] = useState('');
  const properties = useOwnProperties().data;
  const drafts = useDraftNames();
  const searchable = members.length >= SEARCH_FROM;
  const listed = matching(members, searchable ? search : '', (member) => [nameOf(member), member.role, member.email]);
  return (
    <>
      {searchable && <SearchField label="Search the team" value={search} onChange={setSearch} />}
      <FlatList
        data={listed.sort(invitationsFirst)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: ADD_BUTTON_CLEARANCE }}
        ListEmptyComponent={<Empty icon="search-outline" title="Nobody matches that" />}
        renderItem={({ item }) => (
          <Row
            leading={<Avatar name={item.name} />}
            title={nameOf(item)}
            detail={`${item.role} · ${propertiesLine(item, properties)}`}
            trailing={drafts.includes(draftNames.member(item.id)) ? <DraftMark /> : <Status member={item} />}
            onPress={() => router.push(`/team/${item.id}`)}
          />
        )}
      />
    </>
  );
}

export function Team() {
  const query = useMembers();
  return (
    <Screen
      title="Team"
      scroll={!query.data?.length}
      actions={<Bell />}
      floating={query.data?.length ? <AddButton label="Invite someone" onPress={invite} /> : undefined}
    >
      <Loaded query={query}>
        {(members) =>
          members.length > 0 ? (
            <Members members={members} />
          ) : (
            <Empty
              icon="people-outline"
              title="Bring in your cleaners"
              detail="They see only the properties you give them, and can work with no signal."
              action={{ label: 'Invite someone', onPress: invite }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
