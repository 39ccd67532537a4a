import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { arrivalFields, type HostArrival } from '@guestbook/domain/contract/pages';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useArrival, useSaveArrival } from '@/lib/hooks/pages';
import { draftNames } from '@/lib/hooks/useDraftNames';
import { useEdits } from '@/lib/hooks/useEdits';
import { AwaitingRecord, EditorScreen, useFinish } from '../property/EditorScreen';
import { ContactFields } from './ContactFields';
import { DoorChange } from './DoorChange';
import { PageMedia } from './PageMedia';
import { PageSwitches } from './PageSwitches';
import { savedWords } from './savedWords';
import { WifiFields } from './WifiFields';

const TITLE = 'Arrival details';
const schema = arrivalFields.partial();

export function ArrivalEditor() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArrival(id);
  if (!query.data) return <AwaitingRecord title={TITLE} back={`/properties/${id}`} query={query} />;
  return <ArrivalForm arrival={query.data} reload={query.refetch} />;
}

function ArrivalForm({ arrival, reload }: { arrival: HostArrival; reload(): Promise<{ data?: HostArrival }> }) {
  const { propertyId, pageId, media, devices, awaitingContent, visible, ...fields } = arrival;
  const back = `/properties/${propertyId}` as const;
  const edits = useEdits({
    schema,
    saved: { ...fields, visible: awaitingContent ? undefined : visible },
    draft: draftNames.arrival(propertyId),
  });
  const saving = useSaveArrival(propertyId);
  const [step, setStep] = useState<'counting' | 'asking'>();
  const finish = useFinish(back);
  const { values } = edits;
  const { doorAccess, parking, thermostat, walkthrough, emergencyContacts } = values;

  async function send(newGuests?: boolean) {
    setStep(undefined);
    const saved = await edits.send((changes) => saving.mutateAsync({ ...changes, newGuests }));
    if (!saved) return;
    if (newGuests) finish('Saved. Here is the new guest code.', () => router.replace(`${back}/share`));
    else finish(savedWords(saved.visible, saved.wifiPageVisible && saved));
  }

  async function save() {
    if (!edits.validate()) return;
    if (edits.changes.doorAccess === undefined) return send();
    // A guest may have opened the code since this screen did.
    setStep('counting');
    const { data = arrival } = await reload();
    return data.devices > 0 ? setStep('asking') : send();
  }

  return (
    <EditorScreen
      title={TITLE}
      back={back}
      propertyId={propertyId}
      edits={edits}
      saving={saving.isPending || step === 'counting'}
      onSave={save}
    >
      <Field
        label="Door access"
        placeholder="The door code, or where the key is"
        hint="Guests see this first, in large type, exactly as you type it."
        exact
        multiline
        {...edits.text('doorAccess')}
      />
      <WifiFields text={edits.text} />
      <Field label="Parking" placeholder="Where to park, and where not to" multiline {...edits.text('parking')} />
      <Field label="Thermostat" placeholder="Where it is and how to set it" multiline {...edits.text('thermostat')} />
      <ContactFields
        contacts={emergencyContacts}
        errors={edits.errors}
        refAt={edits.refAt}
        onChange={(contacts) => edits.set({ emergencyContacts: contacts })}
      />
      <Section title="Walkthrough">
        <Field
          label="Walkthrough"
          hideLabel
          placeholder="A quick tour: the lights, the hot water, the spare blankets"
          multiline
          {...edits.text('walkthrough')}
        />
      </Section>
      <PageMedia pageId={pageId} media={media} />
      <PageSwitches
        page={{ id: pageId, visible, awaitingContent }}
        choices={values}
        filled={
          doorAccess !== '' || `${parking}${thermostat}${walkthrough}`.trim() !== '' || emergencyContacts.length > 0
        }
        onChange={edits.set}
      />
      {step === 'asking' && <DoorChange devices={devices} onChoose={send} onClose={() => setStep(undefined)} />}
    </EditorScreen>
  );
}
