import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Invitation } from '@guestbook/domain/contract/team';
import { explainedPermissions } from '@guestbook/domain/roles';
import { plural } from '@guestbook/domain/words';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, tones } from '@/constants/tokens';
import { Avatar } from './Avatar';

/** A host, and what a member is and can do on their team. */
export function PlaceOnTeam({ title, place, children }: { title: string; place: Invitation; children?: ReactNode }) {
  const { hostName, role, propertyCount } = place;
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={hostName} size={48} />
        <Column gap="hair" grow>
          <Text step="section" heading={2}>
            {title}
          </Text>
          <Text tone="secondary">
            {propertyCount > 0 ? `${role} · ${plural(propertyCount, 'property', 'properties')}` : role}
          </Text>
        </Column>
      </Inline>
      <Inline wrap gap="xs" style={styles.abilities}>
        {explainedPermissions
          .filter(({ flag }) => place[flag])
          .map(({ flag, title: ability }) => (
            <Inline key={flag} gap="xs" style={styles.ability}>
              <Icon name="checkmark" size={16} color={tones.good.text} />
              <Text>{ability}</Text>
            </Inline>
          ))}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ abilities: { paddingVertical: space.xs }, ability: { marginRight: space.md } });
