import { SectionList, StyleSheet } from 'react-native';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Empty, Loading } from '@/components/ui/States';
import { space } from '@/constants/tokens';
import { useSyncStatus, useUnsent, type Entry, type UnsentGroup } from '@/lib/hooks/unsent';
import { useWorkspace } from '@/lib/hooks/workspace';
import { Conflicts } from './Conflicts';
import { UnsentHeading } from './UnsentHeading';
import { UnsentRow } from './UnsentRow';
import { UnsentSummary } from './UnsentSummary';

/** The reason that most of a group shares is said once, above it. */
function mainReason({ data }: UnsentGroup): string | undefined {
  const counts = new Map<string | undefined, number>();
  for (const { reason } of data) counts.set(reason, (counts.get(reason) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

const idsOf = (entries: Entry[]) => entries.map(({ id }) => id);

export function Unsent() {
  const status = useSyncStatus();
  const { groups, retry, discard } = useUnsent();
  const { refetch } = useWorkspace();
  const sections = groups.map((group) => ({ ...group, reason: group.lostAccess ?? mainReason(group) }));

  async function askToDiscard(entries: Entry[], group: UnsentGroup) {
    const [only] = entries.length === 1 ? entries : [];
    const photos = group.data.filter(({ partOf }) => only && partOf === only.id).length;
    const what = only ? `“${only.label}”${photos ? ` and its ${plural(photos, 'photo')}` : ''}` : 'They';
    const sure = await confirm({
      title: only ? 'Discard this?' : `Discard ${plural(entries.length, 'item')}?`,
      detail: `${what} will be removed from this device and not sent. This can't be undone.`,
      action: 'Discard',
      danger: true,
    });
    if (sure) await discard(idsOf(entries)).catch(toastError);
  }

  async function tryNow(entries: Entry[]) {
    toast('Trying now');
    await retry(idsOf(entries));
  }

  const footer = status?.waiting ? <Button kind="main" label="Send now" onPress={() => tryNow([])} /> : undefined;
  return (
    <Screen title="Unsent work" back="/home" scroll={false} footer={footer}>
      {status ? (
        <SectionList
          sections={sections}
          keyExtractor={({ id }) => id}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Column gap="sm">
              <UnsentSummary status={status} onSaveAgain={refetch} />
              <Conflicts />
            </Column>
          }
          ListEmptyComponent={
            status.unreadable ? null : (
              <Empty icon="cloud-done-outline" title="Nothing is waiting" detail="All your work has been sent." />
            )
          }
          renderSectionHeader={({ section }) => (
            <UnsentHeading
              group={section}
              onRetry={() => tryNow(section.data)}
              onDiscard={() => askToDiscard(section.data, section)}
            />
          )}
          renderItem={({ item, section }) => (
            <UnsentRow
              entry={item}
              reason={section.lostAccess || item.reason === section.reason ? undefined : item.reason}
              onRetry={() => tryNow([item])}
              onDiscard={() => askToDiscard([item], section)}
            />
          )}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.xxl },
});
