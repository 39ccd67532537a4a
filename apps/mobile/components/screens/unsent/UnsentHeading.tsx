import { StyleSheet } from 'react-native';
import { momentLabel } from '@guestbook/domain/times';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import type { UnsentGroup } from '@/lib/hooks/unsent';
import { copyWords } from './UnsentRow';

const asText = ({ place, data }: UnsentGroup) =>
  [place, ...data.map(({ label, text, at }) => `${label} (${momentLabel(at)})${text ? `\n${text}` : ''}`)].join('\n\n');

interface Props {
  group: UnsentGroup & { reason?: string };
  onRetry(): unknown;
  onDiscard(): unknown;
}

/** A property's name above its entries and, if they were refused, why and what can be done with them all. */
export function UnsentHeading({ group, onRetry, onDiscard }: Props) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Inline style={styles.title}>
        <Text step="section" heading={2}>
          {group.place}
        </Text>
        <Pill
          tone={group.refused ? 'bad' : 'attention'}
          label={`${group.data.length} ${group.refused ? 'not sent' : 'waiting'}`}
        />
      </Inline>
      {group.reason ? (
        <>
          <Notice tone="bad" title={group.reason} detail="Your work is kept here until you discard it." />
          <Inline wrap>
            <Button label="Try again" onPress={onRetry} style={styles.grow} />
            <Button label="Copy all" onPress={() => copyWords(asText(group))} style={styles.grow} />
            {group.data.length > 1 && (
              <Button kind="danger" label="Discard all" onPress={onDiscard} style={styles.grow} />
            )}
          </Inline>
        </>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl, paddingBottom: space.xs },
  title: { justifyContent: 'space-between' },
  grow: { flexGrow: 1, paddingHorizontal: space.sm },
});
