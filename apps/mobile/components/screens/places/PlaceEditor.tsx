import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { placeFields, type Place, type PlaceFields } from '@guestbook/domain/contract/places';
import { pinOf } from '@guestbook/domain/pins';
import { placeCategories, placeCategoryLabels } from '@guestbook/domain/placeCategories';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Field, Labelled } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { useDeletePlace, usePlaces, useSavePlace } from '@/lib/hooks/places';
import { useProperty } from '@/lib/hooks/properties';
import { startUploads } from '@/lib/hooks/uploads';
import { useEdits } from '@/lib/hooks/useEdits';
import { useWaitingPhoto } from '@/lib/hooks/waitingPhoto';
import { AddPhoto } from '../media/AddPhoto';
import { DirectUploads } from '../media/DirectUploads';
import { EditorScreen, useFinish } from '../property/EditorScreen';
import { PinField } from './PinField';

const blank: PlaceFields = { name: '', category: 'restaurant', note: '', address: '', lat: null, lng: null };
const categories = placeCategories.map((value) => ({ value, label: placeCategoryLabels[value] }));

function PlaceForm({ propertyId, place }: { propertyId: string; place?: Place }) {
  const guide = `/properties/${propertyId}/places` as const;
  const property = useProperty(propertyId).data;
  const draft = `place/${place?.id ?? propertyId}`;
  const edits = useEdits({ schema: placeFields, saved: place ? placeFields.parse(place) : blank, draft });
  const saving = useSavePlace(propertyId, place?.id);
  const deleting = useDeletePlace();
  const finish = useFinish(guide);
  const [photo, setPhoto] = useWaitingPhoto(draft);
  const [pinProblem, setPinProblem] = useState<string>();
  const { values } = edits;

  function discard() {
    edits.discard();
    setPhoto();
  }

  async function save() {
    if (pinProblem) return toastError(pinProblem);
    const saved = edits.validate() && (await edits.send(() => saving.mutateAsync(values)));
    if (!saved) return;
    if (photo) startUploads({ ownerType: 'place', ownerId: saved.id }, [photo]);
    setPhoto();
    finish(place ? 'Saved' : 'Place added');
  }

  async function remove({ id, name }: Place) {
    const question = { title: `Delete ${name}?`, detail: 'Guests who planned a visit keep its name in their plans.' };
    if (!(await confirm({ ...question, action: 'Delete', danger: true }))) return;
    await deleting.mutateAsync(id);
    discard();
    finish('Place deleted');
  }

  return (
    <EditorScreen
      title={place ? 'Edit place' : 'New place'}
      back={guide}
      propertyId={propertyId}
      edits={{ ...edits, edited: edits.edited || photo !== undefined, discard }}
      saving={saving.isPending || deleting.isPending}
      onSave={save}
    >
      <Field label="Name" autoCapitalize="words" autoFocus={!place} {...edits.text('name')} />
      <Labelled label="Category">
        <Chips
          label="Category"
          options={categories}
          value={values.category}
          onChange={(category) => edits.set({ category })}
        />
      </Labelled>
      <Field label="Note" placeholder="Why you like it, and when to go" multiline {...edits.text('note')} />
      <Field label="Address" {...edits.text('address')} />
      <PinField
        value={pinOf(values)}
        around={property && pinOf(property)}
        onProblem={setPinProblem}
        onChange={(pin) => edits.set({ lat: pin?.lat ?? null, lng: pin?.lng ?? null })}
      />
      <Labelled label="Photo">
        {place ? (
          <DirectUploads
            target={{ ownerType: 'place', ownerId: place.id }}
            media={place.photo ? [place.photo] : []}
            most={1}
          />
        ) : photo ? (
          <Thumbnails photos={[{ id: photo.uri, uri: photo.uri, onRemove: () => setPhoto() }]} />
        ) : (
          <AddPhoto room={1} onPicked={([picked]) => setPhoto(picked)} />
        )}
      </Labelled>
      {place && (
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete place"
          onPress={() => remove(place).catch(toastError)}
        />
      )}
    </EditorScreen>
  );
}

export function PlaceEditor() {
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId: string }>();
  const query = usePlaces(id);
  const place = query.data?.find((one) => one.id === placeId);
  if (place || placeId === 'new') return <PlaceForm propertyId={id} place={place} />;
  return (
    <Screen title="Edit place" back={`/properties/${id}/places`}>
      <Loaded query={query}>{() => <Empty icon="location-outline" title="This place was deleted" />}</Loaded>
    </Screen>
  );
}
