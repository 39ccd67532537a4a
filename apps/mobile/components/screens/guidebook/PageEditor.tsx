import { Redirect, useLocalSearchParams } from 'expo-router';
import { pageFields, wifi as wifiFields, type Page, type HostArrival } from '@guestbook/domain/contract/pages';
import { pagePrompts } from '@guestbook/domain/pageTemplates';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { confirm, toastError } from '@/components/ui/Overlays';
import { useArrival, useDeletePage, usePage, useSavePage } from '@/lib/hooks/pages';
import { draftNames } from '@/lib/hooks/useDraftNames';
import { useEdits } from '@/lib/hooks/useEdits';
import { AwaitingRecord, EditorScreen, useFinish } from '../property/EditorScreen';
import { CheckoutTasks } from './CheckoutTasks';
import { PageMedia } from './PageMedia';
import { PageSwitches } from './PageSwitches';
import { RichTextField } from './richText/RichTextField';
import { savedWords } from './savedWords';
import { WifiFields } from './WifiFields';

const schema = pageFields.extend(wifiFields.shape).partial();
const builderOf = (propertyId: string) => `/properties/${propertyId}/guidebook` as const;

export function PageEditor() {
  const { id, pageId } = useLocalSearchParams<{ id: string; pageId: string }>();
  const query = usePage(id, pageId);
  const page = query.data;
  if (!page) return <AwaitingRecord title="Page" back={builderOf(id)} query={query} />;
  if (page.type === 'arrival') return <Redirect href={`/properties/${id}/arrival`} />;
  return page.type === 'wifi' ? <WifiPageForm page={page} /> : <PageForm page={page} />;
}

function WifiPageForm({ page }: { page: Page }) {
  const query = useArrival(page.propertyId);
  if (!query.data) return <AwaitingRecord title={page.title} back={builderOf(page.propertyId)} query={query} />;
  return <PageForm page={page} wifi={query.data} />;
}

function PageForm({ page, wifi }: { page: Page; wifi?: HostArrival }) {
  const { id, propertyId, type, title, bodyHtml, offline } = page;
  const back = builderOf(propertyId);
  const network = { wifiName: wifi?.wifiName ?? '', wifiPassword: wifi?.wifiPassword ?? '' };
  const edits = useEdits({
    schema,
    saved: { title, bodyHtml, offline, visible: page.awaitingContent ? undefined : page.visible, ...network },
    draft: draftNames.page(propertyId, id),
  });
  const saving = useSavePage(id);
  const deletion = useDeletePage(id);
  const finish = useFinish(back);
  const { values } = edits;

  async function save() {
    const saved = edits.validate() && (await edits.send(saving.mutateAsync));
    if (saved) finish(savedWords(saved.visible, wifi?.visible && values));
  }

  async function remove() {
    const detail = 'Its text, photos and videos are deleted for good.';
    if (!(await confirm({ title: `Delete ${title}?`, detail, action: 'Delete for good', danger: true }))) return;
    await deletion.mutateAsync();
    edits.discard();
    finish('Page deleted');
  }

  return (
    <EditorScreen
      title={title}
      back={back}
      propertyId={propertyId}
      edits={edits}
      saving={saving.isPending}
      onSave={save}
    >
      <Field label="Title" {...edits.text('title')} />
      {wifi && <WifiFields text={edits.text} />}
      {type === 'checkout_list' ? (
        <CheckoutTasks propertyId={propertyId} />
      ) : (
        <RichTextField
          label="Text"
          prompt={wifi ? 'Where the router is, and what to try if it drops.' : pagePrompts[type]}
          html={values.bodyHtml}
          error={edits.errors.bodyHtml}
          onChange={(html) => edits.set({ bodyHtml: html })}
        />
      )}
      <PageMedia pageId={id} media={page.media} />
      <PageSwitches
        page={page}
        choices={values}
        filled={Boolean(values.bodyHtml || values.wifiName || values.wifiPassword)}
        onChange={edits.set}
      />
      {type === 'custom' && (
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete page"
          busy={deletion.isPending}
          onPress={() => remove().catch(toastError)}
        />
      )}
    </EditorScreen>
  );
}
