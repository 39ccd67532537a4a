import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { placeFields, type Place, type PlaceFields } from '@guestbook/domain/contract/places';
import { pinOf } from '@guestbook/domain/pins';
import { placeCategories, placeCategoryLabels } from '@guestbook/domain/placeCategories';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Labelled } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { confirm, toastError } from '@/components/ui/Overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { Thumbnails } from '@/components/ui/Thumbnails';
import type { Picked } from '@/lib/device/picker';
import { useDeletePlace, usePlaces, useSavePlace } from '@/lib/hooks/places';
import { useProperty } from '@/lib/hooks/properties';
import { useUser } from '@/lib/hooks/session';
import { startUploads } from '@/lib/hooks/uploads';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { SubmitButton } from '../account/SubmitButton';
import { AddPhoto } from '../media/AddPhoto';
import { DirectUploads } from '../media/DirectUploads';
import { PinField } from './PinField';

const blank: PlaceFields = { name: '', category: 'restaurant', note: '', address: '', lat: null, lng: null };
const categories = placeCategories.map((value) => ({ value, label: placeCategoryLabels[value] }));

function PlaceForm({ propertyId, place }: { propertyId: string; place?: Place }) {
  const guide = `/properties/${propertyId}/places` as const;
  const property = useProperty(propertyId).data;
  const saving = useSavePlace(propertyId, place?.id);
  const deleting = useDeletePlace();
  const [picked, setPicked] = useState<Picked[]>([]);
  const [pinProblem, setPinProblem] = useState<string>();
  const form = useSchemaForm({
    schema: placeFields,
    initial: place ? placeFields.parse(place) : blank,
    draft: { owner: useUser().id, name: `place/${place?.id ?? propertyId}` },
    async save(fields) {
      if (pinProblem) throw new Error(pinProblem);
      const { id } = await saving.mutateAsync(fields);
      startUploads({ ownerType: 'place', ownerId: id }, picked);
      goBack(guide);
    },
  });
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const lat = useController({ control, name: 'lat' }).field;
  const lng = useController({ control, name: 'lng' }).field;

  async function remove({ id, name }: Place) {
    const question = { title: `Delete ${name}?`, detail: 'Guests who planned a visit keep its name in their plans.' };
    if (await confirm({ ...question, action: 'Delete', danger: true })) {
      await deleting.mutateAsync(id).then(() => goBack(guide), toastError);
    }
  }

  return (
    <Screen
      title={place ? 'Edit place' : 'New place'}
      subtitle={property?.name}
      back={guide}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <Labelled label="Category">
        <Chips label="Category" options={categories} value={category.value} onChange={category.onChange} />
      </Labelled>
      <FormField control={control} name="note" label="Note" placeholder="Why you like it, and when to go" multiline />
      <FormField control={control} name="address" label="Address" />
      <PinField
        value={pinOf({ lat: lat.value, lng: lng.value })}
        around={property && pinOf(property)}
        onProblem={setPinProblem}
        onChange={(pin) => {
          lat.onChange(pin?.lat ?? null);
          lng.onChange(pin?.lng ?? null);
        }}
      />
      <Labelled label="Photo">
        {place ? (
          <DirectUploads
            target={{ ownerType: 'place', ownerId: place.id }}
            media={place.photo ? [place.photo] : []}
            most={1}
          />
        ) : (
          <>
            <Thumbnails photos={picked.map(({ uri }) => ({ id: uri, uri, onRemove: () => setPicked([]) }))} />
            <AddPhoto room={1 - picked.length} onPicked={setPicked} />
          </>
        )}
      </Labelled>
      {place && <Button kind="danger" label="Delete place" busy={deleting.isPending} onPress={() => remove(place)} />}
    </Screen>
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
