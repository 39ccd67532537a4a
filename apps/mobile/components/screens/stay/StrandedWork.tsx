import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStrandedWork } from '@/lib/hooks/guestUnsent';
import { copyWithToast } from '../guest/useGuestActions';
import { unsentWords } from './unsentWords';

/** Shows a guest what their host never got because the code changed first, so that they can pass it on. */
export function StrandedWork() {
  const entries = useStrandedWork();
  const title = unsentWords(entries);
  if (!title) return null;
  const words = entries.flatMap(({ text }) => text || []).join('\n\n');
  return (
    <Column gap="sm">
      <Notice
        tone="bad"
        icon="alert-circle-outline"
        title={title}
        detail="Your host changed the code first. Enter the new one to send what is waiting, or tell them another way."
      />
      {words ? (
        <Card>
          <Text step="reading" selectable numberOfLines={6}>
            {words}
          </Text>
          <Button icon="copy-outline" label="Copy what I wrote" onPress={() => copyWithToast(words, 'Text')} />
        </Card>
      ) : null}
    </Column>
  );
}
