import { router } from 'expo-router';
import { pagePrompts } from '@guestbook/domain/pageTemplates';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useChecklist } from '@/lib/hooks/checklists';

const LISTED = 12;

export function CheckoutTasks({ propertyId }: { propertyId: string }) {
  const tasks = useChecklist(propertyId, 'checkout');
  return (
    <Section title="Checkout tasks">
      <Loaded query={tasks}>
        {({ items }) => (
          <>
            {items.length === 0 ? (
              <Text tone="secondary">{pagePrompts.checkout_list}</Text>
            ) : (
              <Card rows>
                {items.slice(0, LISTED).map(({ id, text }) => (
                  <Row key={id} icon="checkmark" title={text} />
                ))}
                {items.length > LISTED && <Row icon="ellipsis-horizontal" title={`${items.length - LISTED} more`} />}
              </Card>
            )}
            <Button
              icon="list-outline"
              label={items.length === 0 ? 'Add tasks' : 'Edit tasks'}
              onPress={() => router.push(`/properties/${propertyId}/checklist?kind=checkout`)}
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}
