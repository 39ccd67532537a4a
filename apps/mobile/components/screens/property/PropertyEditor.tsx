import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { propertyFields, type Property } from '@guestbook/domain/contract/properties';
import { pinOf } from '@guestbook/domain/pins';
import { defaultTheme } from '@guestbook/domain/themeTokens';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import type { Picked } from '@/lib/device/picker';
import { useDeleteProperty, useProperty, useSaveProperty } from '@/lib/hooks/properties';
import { mediaUrl, startUploads, useRemoveMedia, useUploads } from '@/lib/hooks/uploads';
import { useEdits } from '@/lib/hooks/useEdits';
import { useWaitingPhoto } from '@/lib/hooks/waitingPhoto';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { PinField } from '../places/PinField';
import { CoverButtons, CoverUploads, coverTarget } from './Cover';
import { AwaitingRecord, EditorScreen, useFinish } from './EditorScreen';
import { LookFields } from './LookFields';
import { LookPreview } from './LookPreview';

const blank = { name: '', address: '', lat: null, lng: null, ...defaultTheme };

export function NewProperty() {
  return <PropertyForm />;
}

export function PropertyEditor() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProperty(id);
  if (!query.data) return <AwaitingRecord title="Edit property" back={`/properties/${id}`} query={query} />;
  return <PropertyForm property={query.data} />;
}

/** A saved property's cover uploads at once. A new one's waits here for the property to exist. */
function useCover(property?: Property) {
  const [picked, setWaiting] = useWaitingPhoto('cover');
  const waiting = property ? undefined : picked;
  const uploading = useUploads(coverTarget(property?.id ?? '')).filter(({ failure }) => !failure);
  const removal = useRemoveMedia();
  const stored = property?.cover;

  async function remove() {
    if (!stored) return setWaiting(undefined);
    const question = { title: 'Remove the cover photo?', detail: 'Guests see your color in its place.' };
    if (await confirm({ ...question, action: 'Remove', danger: true })) {
      removal.mutate(stored.id, { onError: toastError });
    }
  }

  return {
    waiting,
    uri: (waiting ?? uploading.at(-1))?.uri ?? (stored ? mediaUrl(stored, 800) : undefined),
    pick: (photos: Picked[]) => (property ? startUploads(coverTarget(property.id), photos) : setWaiting(photos[0])),
    forget: () => void (waiting && setWaiting()),
    remove: waiting || stored ? remove : undefined,
  };
}

function PropertyForm({ property }: { property?: Property }) {
  const back = property ? (`/properties/${property.id}` as const) : '/home';
  const edits = useEdits({
    schema: propertyFields,
    saved: property ? propertyFields.parse(property) : blank,
    draft: property ? `property/${property.id}/details` : 'new property',
  });
  const saving = useSaveProperty(property?.id);
  const cover = useCover(property);
  const finish = useFinish(back);
  const [pinProblem, setPinProblem] = useState<string>();
  const [pinning, setPinning] = useState(false);
  const { values } = edits;

  function discard() {
    edits.discard();
    cover.forget();
  }

  async function save() {
    if (pinProblem) return toastError(pinProblem);
    const saved = edits.validate() && (await edits.send((changes) => saving.mutateAsync(property ? changes : values)));
    if (!saved) return;
    if (property) return finish('Saved');
    if (cover.waiting) startUploads(coverTarget(saved.id), [cover.waiting]);
    cover.forget();
    finish('Property added', () => router.replace(`/properties/${saved.id}`));
  }

  return (
    <EditorScreen
      title={property ? 'Edit property' : 'New property'}
      back={back}
      edits={{ ...edits, edited: edits.edited || cover.waiting !== undefined, discard }}
      saving={saving.isPending}
      onSave={save}
    >
      <Field
        label="Name"
        placeholder="What guests know it as"
        autoCapitalize="words"
        autoFocus={!property}
        {...edits.text('name')}
      />
      <Field
        label="Address"
        hint="Optional. Guests can open it in their maps app."
        autoComplete="street-address"
        {...edits.text('address')}
      />
      {pinning || pinOf(values) ? (
        <PinField
          value={pinOf(values)}
          onChange={(pin) => {
            setPinning(true);
            edits.set({ lat: pin?.lat ?? null, lng: pin?.lng ?? null });
          }}
          onProblem={setPinProblem}
        />
      ) : (
        <Button icon="location-outline" label="Add a map pin" onPress={() => setPinning(true)} />
      )}
      <Section title="How guests see it">
        <LookPreview {...values} coverUri={cover.uri} />
        {property && <CoverUploads propertyId={property.id} />}
        <CoverButtons onPicked={cover.pick} onRemove={cover.remove} />
      </Section>
      <LookFields look={values} colorError={edits.errors.themeColor} onChange={edits.set} />
      {property && <DeleteProperty property={property} onDeleted={edits.discard} />}
    </EditorScreen>
  );
}

function DeleteProperty({ property, onDeleted }: { property: Property; onDeleted(): void }) {
  const deletion = useDeleteProperty(property.id);
  const turnover = usePropertyRow(property.id)?.turnover;
  const cleaning = turnover?.status === 'in_progress';
  async function remove() {
    const sure = await confirm({
      title: `Delete ${property.name}?`,
      detail: `${cleaning ? `${turnover.startedByName} is cleaning it now. ` : ''}Its guidebook, turnovers, issues, messages and photos are deleted for good, and its guest code stops working.`,
      action: 'Delete for good',
      danger: true,
    });
    if (!sure) return;
    await deletion.mutateAsync();
    onDeleted();
    router.dismissTo('/home');
    toast('Property deleted');
  }
  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label="Delete property"
      busy={deletion.isPending}
      onPress={() => remove().catch(toastError)}
    />
  );
}
