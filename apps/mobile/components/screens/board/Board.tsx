import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { allows, missingWork } from '@guestbook/domain/turnoverRules';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { usePropertyWork, type PropertyWork } from '@/lib/hooks/workspace';
import { AssignSheet } from '../turnover/AssignSheet';
import { ResetSheet } from '../turnover/ResetSheet';
import { TurnoverMenu } from '../turnover/TurnoverMenu';
import { AccessSheet } from './AccessSheet';
import { BoardFooter } from './BoardFooter';
import { BoardContext, boardOf, type BoardSheet } from './boardState';
import { BoardStatus } from './BoardStatus';
import { NotesSheet } from './NotesSheet';
import { PhotosSheet } from './PhotosSheet';
import { SubmitSheet } from './SubmitSheet';
import { TaskList, type Narrowed } from './TaskList';

function OpenBoard({ work }: { work: PropertyWork }) {
  const { summary, turnover } = work;
  const [sheet, open] = useState<BoardSheet>();
  const [narrowed, setNarrowed] = useState<Narrowed>();
  const board = useMemo(() => boardOf(work, open), [work]);
  const close = () => open(undefined);

  // A submit brings back the whole list, with the result at its top.
  const [submittedAt, setSubmittedAt] = useState(turnover.submittedAt);
  if (submittedAt !== turnover.submittedAt) {
    setSubmittedAt(turnover.submittedAt);
    setNarrowed(undefined);
  }

  function narrow(jumpTo?: string) {
    const { unchecked, withoutPhoto } = missingWork(turnover);
    setNarrowed({ ids: new Set([...unchecked, ...withoutPhoto].map(({ id }) => id)), jumpTo });
    close();
  }

  return (
    <BoardContext value={board}>
      <Screen
        title={summary.name}
        subtitle={summary.address}
        back="/home"
        scroll={false}
        actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={() => open('menu')} />}
        footer={<BoardFooter />}
      >
        <BoardStatus narrowed={Boolean(narrowed)} onNarrow={() => narrow()} onShowAll={() => setNarrowed(undefined)} />
        <TaskList key={String(Boolean(submittedAt))} items={turnover.items} narrowed={narrowed} />
      </Screen>
      {sheet === 'menu' && (
        <Sheet title={summary.name} onClose={close}>
          <View>
            <TurnoverMenu work={work} onSheet={open} />
          </View>
        </Sheet>
      )}
      {sheet === 'assign' && <AssignSheet work={work} onClose={close} />}
      {sheet === 'reset' && <ResetSheet turnoverId={turnover.id} onClose={close} />}
      {sheet === 'access' && <AccessSheet work={work} onClose={close} />}
      {sheet === 'notes' && <NotesSheet work={work} onClose={close} />}
      {sheet === 'photos' && <PhotosSheet onClose={close} />}
      {typeof sheet === 'object' && <PhotosSheet itemId={sheet.itemId} onClose={close} />}
      {sheet === 'submit' && allows(turnover, 'submit') && <SubmitSheet onJump={narrow} onClose={close} />}
    </BoardContext>
  );
}

export function Board() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePropertyWork(id);
  // A sheet that was opened for one turnover must never act on the next.
  if (query.data && !query.error) return <OpenBoard key={query.data.turnover.id} work={query.data} />;
  return (
    <Screen title="Turnover" back="/home">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
