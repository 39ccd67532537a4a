import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pageFields, type OutlinePage } from '@guestbook/domain/contract/pages';
import { isOnlineOnly } from '@guestbook/domain/guidebook';
import { limits } from '@guestbook/domain/limits';
import { pagePrompts } from '@guestbook/domain/pageTemplates';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SortableList } from '@/components/ui/SortableList';
import { Inline } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useAddPage, useArrangedPages, useOutline } from '@/lib/hooks/pages';
import { pageHasDraft, useDraftNames } from '@/lib/hooks/useDraftNames';
import { usePropertyRow } from '@/lib/hooks/workspace';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { DraftMark } from '../property/Unsaved';

const shownCount = (pages: OutlinePage[]) =>
  `${pages.filter(({ visible }) => visible).length} of ${pages.length} pages shown to guests`;

export function GuidebookBuilder() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const outline = useOutline(id);
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Guidebook"
      subtitle={usePropertyRow(id)?.name}
      back={`/properties/${id}`}
      scroll={false}
      actions={<Button kind="link" label="Preview" onPress={() => router.push(`/properties/${id}/preview`)} />}
    >
      <Loaded query={outline}>{({ pages }) => <Pages id={id} saved={pages} onAdd={() => setAdding(true)} />}</Loaded>
      {adding && <NewPage propertyId={id} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function Pages({ id, saved, onAdd }: { id: string; saved: OutlinePage[]; onAdd(): void }) {
  const { pages, arrange } = useArrangedPages(id, saved, toastError);
  const drafts = useDraftNames();
  return (
    <SortableList
      items={pages}
      labelOf={({ title }) => title}
      onReorder={(order) => arrange({ order: order.map((page) => page.id) })}
      renderItem={(page) => <PageRow page={page} unsaved={pageHasDraft(drafts, page)} onSwitch={arrange} />}
      header={<Text tone="secondary">{shownCount(pages)}. Tap one to write it.</Text>}
      footer={pages.length < limits.pagesPerProperty && <Button icon="add" label="Add a page" onPress={onAdd} />}
    />
  );
}

interface RowProps {
  page: OutlinePage;
  unsaved: boolean;
  onSwitch(change: { pageId: string; visible: boolean }): void;
}

const PageRow = memo(function PageRow({ page, unsaved, onSwitch }: RowProps) {
  const { id, propertyId, type, title, excerpt, empty, visible } = page;
  const remark = empty ? 'Empty' : isOnlineOnly(page) && 'Online only';
  const address = type === 'arrival' ? 'arrival' : (`pages/${id}` as const);
  return (
    <Inline style={styles.row}>
      <Tap
        aria-label={`Edit ${title}${empty ? ', empty' : ''}${unsaved ? ', not saved' : ''}`}
        onPress={() => router.push(`/properties/${propertyId}/${address}`)}
        style={styles.words}
      >
        <Inline wrap style={styles.titleLine}>
          <Text step="row">{title}</Text>
          {unsaved && <DraftMark />}
          {remark && (
            <View>
              <Pill label={remark} tone={empty && visible ? 'attention' : 'plain'} />
            </View>
          )}
        </Inline>
        <Text tone="secondary" numberOfLines={2}>
          {excerpt || pagePrompts[type]}
        </Text>
      </Tap>
      <Switch label={`Show ${title}`} value={visible} onChange={(on) => onSwitch({ pageId: id, visible: on })} />
    </Inline>
  );
});

const newPageFields = pageFields.pick({ title: true });

function NewPage({ propertyId, onClose }: { propertyId: string; onClose(): void }) {
  const adding = useAddPage(propertyId);
  const form = useSchemaForm({
    schema: newPageFields,
    initial: { title: '' },
    async save({ title }) {
      const page = await adding.mutateAsync(title);
      onClose();
      router.push(`/properties/${propertyId}/pages/${page.id}`);
    },
  });
  return (
    <Sheet
      title="New page"
      onClose={onClose}
      footer={<Button kind="main" label="Add page" busy={form.saving} onPress={form.submit} />}
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        hint="The hot tub, the wood stove, trash day: anything that guests ask about."
        autoFocus
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="bad" title={form.failure} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.md },
  words: { flex: 1, gap: space.hair, paddingVertical: space.md },
  titleLine: { rowGap: 0 },
});
