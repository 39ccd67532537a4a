import { useState } from 'react';
import { checklistItemInput, type ChecklistItem } from '@guestbook/domain/contract/checklists';
import { Button } from '@/components/ui/Button';
import { Field, Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { confirm, toast } from '@/components/ui/Overlays';
import { SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { uploadReferencePhoto } from '@/lib/hooks/checklists';
import { useWorkPicture } from '@/lib/hooks/workPhotos';
import { AddPhoto } from '../media/AddPhoto';
import { RoomField } from '../turnover/RoomField';

interface Props {
  propertyId: string;
  task: ChecklistItem;
  /** The rooms to offer. Left out for a guest's checkout task, which is only its words. */
  rooms?: string[];
  /** `another` asks for a new task to follow. Throws words fit to show. */
  onDone(task: ChecklistItem, another: boolean): void;
  /** Left out for a task that is not in the list yet. */
  onRemove?(): void;
  onClose(): void;
}

export function TaskSheet({ propertyId, task: opened, rooms, onDone, onRemove, onClose }: Props) {
  const [task, setTask] = useState(opened);
  const [tried, setTried] = useState(false);
  const [uploading, setUploading] = useState(false);
  const [failure, setFailure] = useState<string>();
  const reference = useWorkPicture(task.referencePhoto, 800);
  const set = (fields: Partial<ChecklistItem>) => setTask((before) => ({ ...before, ...fields }));
  const { data, error } = checklistItemInput.safeParse(task);
  const errorIn = (field: string) => (tried ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined);

  function finish(another: boolean) {
    // After “Add another”, Done on the blank task that follows means that there are no more.
    if (!another && !onRemove && task === opened) return onClose();
    setTried(true);
    if (!data || uploading) return;
    try {
      onDone({ ...task, text: data.text, section: data.section ?? '', instruction: data.instruction ?? '' }, another);
      if (another) toast('Task added');
    } catch (refusal) {
      setFailure((refusal as Error).message);
    }
  }

  async function close() {
    const question = {
      title: 'Discard this change?',
      detail: 'What you typed here is not kept.',
      action: 'Discard',
      danger: true,
    };
    if ((task === opened && !uploading) || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={onRemove ? 'Edit task' : 'New task'}
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="bad" title={failure} />}
          <Inline wrap>
            {onRemove ? (
              <Button kind="danger" label="Remove" onPress={onRemove} style={half} />
            ) : (
              <Button label="Add another" disabled={uploading} onPress={() => finish(true)} style={half} />
            )}
            <Button kind="main" label="Done" disabled={uploading} onPress={() => finish(false)} style={half} />
          </Inline>
        </>
      }
    >
      <Field
        label="Task"
        autoFocus={!onRemove}
        value={task.text}
        onChangeText={(text) => set({ text })}
        onSubmitEditing={() => finish(!onRemove)}
        error={errorIn('text')}
      />
      {rooms && (
        <>
          <RoomField
            label="Room"
            rooms={rooms}
            value={task.section}
            error={errorIn('section')}
            onChange={(section) => set({ section })}
          />
          <Field
            label="Instruction (optional)"
            multiline
            value={task.instruction}
            onChangeText={(instruction) => set({ instruction })}
            error={errorIn('instruction')}
            style={short}
          />
          <SwitchRow
            title="Photo required"
            detail="The cleaner adds a photo before submitting."
            value={task.photoRequired}
            onChange={(photoRequired) => set({ photoRequired })}
          />
          <Labelled label="Reference photo (optional)" hint="Shows the cleaner how it should look.">
            {task.referencePhoto ? (
              <Thumbnails
                photos={[{ id: task.referencePhoto.id, uri: reference, onRemove: () => set({ referencePhoto: null }) }]}
              />
            ) : (
              <AddPhoto
                room={1}
                onPicked={async ([photo]) => {
                  if (!photo) return;
                  setUploading(true);
                  set({
                    referencePhoto: await uploadReferencePhoto(propertyId, photo).finally(() => setUploading(false)),
                  });
                }}
              />
            )}
          </Labelled>
        </>
      )}
    </Sheet>
  );
}

const half = { flexGrow: 1, flexBasis: 130, minHeight: 48 };
const short = { minHeight: 68 };
