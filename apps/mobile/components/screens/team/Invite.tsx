import { router, useLocalSearchParams } from 'expo-router';
import { memberFields } from '@guestbook/domain/contract/team';
import { rolePresets } from '@guestbook/domain/roles';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/lib/hooks/session';
import { useInvite } from '@/lib/hooks/team';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { SubmitButton } from '../account/SubmitButton';
import { AwaitingRecord } from '../property/EditorScreen';
import { MemberFields, withLiveProperties } from './MemberFields';
import { useOwnProperties, type OwnProperty } from './useOwnProperties';

const frame = { title: 'Invite someone', back: '/team' } as const;

function InviteForm({ properties }: { properties: OwnProperty[] }) {
  const invite = useInvite();
  const { property } = useLocalSearchParams<{ property?: string }>();
  const form = useSchemaForm({
    schema: memberFields,
    initial: {
      name: '',
      role: 'Cleaner',
      ...rolePresets.Cleaner,
      propertyIds: properties.map(({ id }) => id).filter((id) => id === property || properties.length === 1),
    },
    draft: { owner: useUser().id, name: 'invitation' },
    async save(values) {
      const { id } = await invite.mutateAsync(withLiveProperties(values, properties));
      router.replace(`/team/${id}`);
    },
  });
  return (
    <Screen {...frame} footer={<SubmitButton form={form} label="Create invitation" />}>
      <MemberFields form={form} properties={properties} withName />
    </Screen>
  );
}

export function Invite() {
  const properties = useOwnProperties();
  if (properties.data) return <InviteForm properties={properties.data} />;
  return <AwaitingRecord {...frame} query={properties} />;
}
