import { router, useLocalSearchParams } from 'expo-router';
import { memberFields, type TeamMember } from '@guestbook/domain/contract/team';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useUser } from '@/lib/hooks/session';
import { useChangeMember, useMembers, useRemoveMember } from '@/lib/hooks/team';
import { draftNames } from '@/lib/hooks/useDraftNames';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { SubmitButton } from '../account/SubmitButton';
import { DiscardButton, NOT_SAVED, useDraftReminder } from '../property/Unsaved';
import { InvitationCard } from './InvitationCard';
import { MemberFields, withLiveProperties, type MemberValues } from './MemberFields';
import { nameOf, Status } from './memberStatus';
import { useOwnProperties, type OwnProperty } from './useOwnProperties';

/** The same for equal settings, whatever order the properties were ticked in. */
const settingsOf = ({ propertyIds, ...rest }: MemberValues) =>
  memberFields.parse({ ...rest, propertyIds: [...propertyIds].sort() });

function RemoveButton({ member, onRemoved }: { member: TeamMember; onRemoved(): void }) {
  const removal = useRemoveMember();
  const words =
    member.status === 'invited'
      ? {
          label: 'Cancel invitation',
          question: {
            title: 'Cancel this invitation?',
            detail: 'Its code stops working.',
            action: 'Yes, cancel it',
            refusal: 'Keep it',
          },
          done: 'Invitation canceled',
        }
      : {
          label: 'Remove from team',
          question: {
            title: `Remove ${member.name}?`,
            detail:
              'They lose access at once, and their open jobs become unassigned. Their past work keeps their name. If they know your door codes, consider changing them.',
            action: 'Remove',
          },
          done: 'Removed from the team',
        };

  async function remove() {
    if (!(await confirm({ ...words.question, danger: true }))) return;
    await removal.mutateAsync(member.id);
    onRemoved();
    toast(words.done);
    goBack('/team');
  }
  return (
    <Button kind="danger" label={words.label} busy={removal.isPending} onPress={() => remove().catch(toastError)} />
  );
}

function MemberForm({ member, properties }: { member: TeamMember; properties: OwnProperty[] }) {
  const change = useChangeMember(member.id);
  const form = useSchemaForm({
    schema: memberFields,
    initial: settingsOf(member),
    draft: { owner: useUser().id, name: draftNames.member(member.id) },
    async save(values) {
      const saved = await change.mutateAsync(withLiveProperties(values, properties, member.propertyIds));
      form.reset(settingsOf(saved));
      toast('Saved');
    },
  });
  const { isDirty } = form.formState;
  const leaving = useDraftReminder(isDirty && !form.saving);

  return (
    <Screen
      title={nameOf(member)}
      subtitle={isDirty ? NOT_SAVED : (member.email ?? undefined)}
      back="/team"
      actions={isDirty ? <DiscardButton onDiscard={() => form.reset()} /> : <Status member={member} inHeader />}
      footer={isDirty && <SubmitButton form={form} label="Save changes" />}
    >
      {member.propertyIds.length === 0 && properties.length > 0 && !isDirty && (
        <Notice tone="attention" title="They will see no properties" detail="Tick theirs below." />
      )}
      <InvitationCard member={member} quiet={isDirty} />
      <MemberFields form={form} properties={properties} withName={member.status === 'invited'} />
      <RemoveButton member={member} onRemoved={leaving} />
    </Screen>
  );
}

export function Member() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembers();
  const properties = useOwnProperties();
  const member = members.data?.find((one) => one.id === id);
  if (member && properties.data) {
    return <MemberForm key={JSON.stringify(settingsOf(member))} member={member} properties={properties.data} />;
  }
  const gone = (
    <Empty
      icon="person-outline"
      title="This person is no longer on your team"
      action={{ label: 'See the team', onPress: () => router.dismissTo('/team') }}
    />
  );
  return (
    <Screen title="Team member" back="/team">
      <Loaded query={members}>{() => (member ? <Loaded query={properties}>{() => null}</Loaded> : gone)}</Loaded>
    </Screen>
  );
}
