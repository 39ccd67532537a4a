import { useDeferredValue, useMemo, useState } from 'react';
import { type ChecklistKind } from '@guestbook/domain/contract/checklists';
import { may } from '@guestbook/domain/permissions';
import { readPastedList } from '@guestbook/domain/pastedList';
import { starterLists } from '@guestbook/domain/starterLists';
import { Field } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useChecklist } from '@/lib/hooks/checklists';
import { useUser } from '@/lib/hooks/session';
import { useDraft } from '@/lib/hooks/useDraft';
import { useWorkspace } from '@/lib/hooks/workspace';
import { PropertyPicker } from '../home/PropertyPicker';
import { PreviewSheet, type ImportProps, type Offered } from './PreviewSheet';

export function StarterSheet(props: ImportProps) {
  return (
    <PreviewSheet {...props} title="Starter list" offered={starterLists[props.kind]}>
      <Text tone="secondary">You can change or remove any of these afterwards.</Text>
    </PreviewSheet>
  );
}

export function PasteSheet({ onAdd, ...props }: ImportProps) {
  const pasted = useDraft(useUser().id, `paste/${props.propertyId}/${props.kind}`, '');
  const settled = useDeferredValue(pasted.value);
  const offered = useMemo(() => readPastedList(settled), [settled]);
  const withRooms = props.kind === 'turnover';
  const add = (tasks: Offered[]) => {
    onAdd(tasks);
    pasted.clear();
  };
  return (
    <PreviewSheet {...props} title="Paste a list" offered={offered} onAdd={add}>
      <Field
        label="Your list"
        hint={`One task a line, with or without bullets.${withRooms ? ' A line such as "Kitchen:" starts a room.' : ''}`}
        placeholder={
          withRooms ? 'Kitchen:\n- Wipe the counters\n- Empty the fridge' : '- Take out the trash\n- Lock the door'
        }
        multiline
        autoFocus
        value={pasted.value}
        onChangeText={pasted.set}
        style={box}
      />
    </PreviewSheet>
  );
}

function CopyPreview({ sourceId, name, ...props }: ImportProps & { sourceId: string; name: string }) {
  const source = useChecklist(sourceId, props.kind);
  const items = source.data?.items;
  const offered = useMemo(() => (items ?? []).map(({ id: _id, referencePhoto: _photo, ...task }) => task), [items]);
  return (
    <PreviewSheet {...props} title={`Copy from ${name}`} offered={offered}>
      <Loaded query={source}>
        {(list) =>
          list.items.length === 0 ? (
            <Text tone="secondary">That property has no tasks yet.</Text>
          ) : (
            list.items.some((item) => item.referencePhoto) && (
              <Text tone="secondary">Reference photos stay with their own property.</Text>
            )
          )
        }
      </Loaded>
    </PreviewSheet>
  );
}

/** The other properties whose list of this kind the user manages. */
export const useCopySources = (propertyId: string, kind: ChecklistKind) =>
  (useWorkspace().data ?? []).filter(
    ({ id, access }) => id !== propertyId && may(access, kind === 'turnover' ? 'manageTurnovers' : 'own'),
  );

export function CopySheet(props: ImportProps) {
  const sources = useCopySources(props.propertyId, props.kind);
  const [sourceId, setSourceId] = useState(sources.length === 1 ? sources[0]?.id : undefined);
  const source = sources.find(({ id }) => id === sourceId);
  if (source) return <CopyPreview {...props} sourceId={source.id} name={source.name} />;
  return (
    <Sheet title="Copy from another property" onClose={props.onClose}>
      <PropertyPicker properties={sources} onPick={setSourceId} />
    </Sheet>
  );
}

const box = { height: 140 };
