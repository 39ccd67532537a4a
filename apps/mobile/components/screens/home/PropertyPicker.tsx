import { useState } from 'react';
import { View } from 'react-native';
import { matching } from '@guestbook/domain/search/matching';
import { byName } from '@guestbook/domain/urgency';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { PropertyRow } from '@/lib/hooks/workspace';

const SHOWN = 12;

/** Rows to choose a property from, for a sheet. A long list is narrowed by typing. */
export function PropertyPicker({ properties, onPick }: { properties: PropertyRow[]; onPick(id: string): void }) {
  const [search, setSearch] = useState('');
  const found = [...matching(properties, search, ({ name, address }) => [name, address])].sort(byName);
  return (
    <>
      {properties.length > SHOWN && <SearchField label="Search properties" value={search} onChange={setSearch} />}
      <View>
        {found.slice(0, SHOWN).map(({ id, name, address }) => (
          <Row key={id} title={name} detail={address} onPress={() => onPick(id)} />
        ))}
      </View>
      {found.length === 0 && <Text tone="secondary">No properties match.</Text>}
      {found.length > SHOWN && (
        <Text tone="secondary">{`Search to find the other ${(found.length - SHOWN).toLocaleString('en-US')}.`}</Text>
      )}
    </>
  );
}
