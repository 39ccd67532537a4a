import { useState } from 'react';
import { matching } from '@guestbook/domain/search/matching';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { CheckRow } from '@/components/ui/Row';
import { SEARCH_FROM, SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { OwnProperty } from './useOwnProperties';

const FIRST_SHOWN = SEARCH_FROM - 1;
const MORE_SHOWN = 50;

interface Props {
  properties: OwnProperty[];
  value: string[];
  onChange(ids: string[]): void;
  error?: string;
}

export function AssignedProperties({ properties, value, onChange, error }: Props) {
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(FIRST_SHOWN);
  // Those assigned at the start come first, and stay put while boxes are ticked.
  const [atStart] = useState(() => new Set(value));
  const chosen = new Set(value);
  const found = matching(properties, search, ({ name, address }) => [name, address]).sort(
    (a, b) => Number(atStart.has(b.id)) - Number(atStart.has(a.id)),
  );
  const allChosen = found.every(({ id }) => chosen.has(id));

  function choose(these: OwnProperty[], on: boolean) {
    const ids = new Set(these.map(({ id }) => id));
    onChange([...value.filter((id) => !ids.has(id)), ...(on ? ids : [])].sort());
  }

  const everyOne = search.trim() ? 'these' : 'all';
  const bulk = `${allChosen ? 'Clear' : 'Select'} ${everyOne}`;
  return (
    <Section
      title="Properties"
      action={found.length > 1 && <Button kind="link" label={bulk} onPress={() => choose(found, !allChosen)} />}
    >
      {properties.length >= SEARCH_FROM && (
        <SearchField label="Search properties" value={search} onChange={setSearch} />
      )}
      {error && <Notice tone="bad" title={error} />}
      {found.length > 0 && (
        <Card rows>
          {found.slice(0, shown).map((property) => (
            <CheckRow
              key={property.id}
              title={property.name}
              detail={property.address}
              value={chosen.has(property.id)}
              onChange={(on) => choose([property], on)}
            />
          ))}
        </Card>
      )}
      {found.length > shown && (
        <Button label={`Show more (${found.length - shown})`} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
      <Text step="caption" tone="secondary">
        {summary(properties.length, found.length, properties.filter(({ id }) => chosen.has(id)).length)}
      </Text>
    </Section>
  );
}

function summary(owned: number, found: number, chosen: number): string {
  if (owned === 0) return 'You have no properties yet. You can assign them later.';
  if (found === 0) return 'No property matches that.';
  if (chosen === 0) return 'None chosen, so they will see no properties.';
  return `${chosen} of ${owned} chosen. They never see the guest code.`;
}
