import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { allows } from '@guestbook/domain/turnoverRules';
import { IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { usePropertyWork } from '@/lib/hooks/workspace';
import { AssignSheet } from '../turnover/AssignSheet';
import { ResetSheet } from '../turnover/ResetSheet';
import { TurnoverMenu } from '../turnover/TurnoverMenu';
import { UsualCleanerSheet } from '../turnover/UsualCleanerSheet';
import { SyncLine } from '../unsent/SyncLine';
import { AccessSheet } from './AccessSheet';
import { BoardFooter } from './BoardFooter';
import { BoardState, useBoard, useOpenSheet } from './boardState';
import { BoardStatus } from './BoardStatus';
import { NotesSheet } from './NotesSheet';
import { PhotosSheet } from './PhotosSheet';
import { SubmitSheet } from './SubmitSheet';
import { TaskList } from './TaskList';

function OpenSheet() {
  const { work, open } = useBoard();
  const sheet = useOpenSheet();
  const close = () => open(undefined);
  switch (sheet) {
    case undefined:
      return null;
    case 'menu':
      return (
        <Sheet title={work.summary.name} onClose={close}>
          <View>
            <TurnoverMenu work={work} onSheet={open} />
          </View>
        </Sheet>
      );
    case 'usual':
      return <UsualCleanerSheet work={work} onClose={close} />;
    case 'assign':
      return <AssignSheet work={work} onClose={close} />;
    case 'reset':
      return <ResetSheet turnoverId={work.turnover.id} onClose={close} />;
    case 'access':
      return <AccessSheet work={work} onClose={close} />;
    case 'notes':
      return <NotesSheet work={work} onClose={close} />;
    case 'submit':
      return allows(work.turnover, 'submit') && <SubmitSheet onClose={close} />;
    default:
      return <PhotosSheet itemId={sheet === 'photos' ? undefined : sheet.itemId} onClose={close} />;
  }
}

function BoardScreen() {
  const { work, open, narrowed } = useBoard();
  const { summary, turnover } = work;
  return (
    <Screen
      title={summary.name}
      subtitle={summary.address}
      back="/home"
      scroll={false}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={() => open('menu')} />}
      strip={<BoardStatus />}
      footer={<BoardFooter />}
    >
      <TaskList key={String(Boolean(turnover.submittedAt))} items={turnover.items} narrowed={narrowed} />
      <OpenSheet />
    </Screen>
  );
}

/** Always the same element, so that only its contexts render it again. */
const screen = <BoardScreen />;

export function Board() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePropertyWork(id);
  // A ticked row draws itself at once; the counts, the summary and the footer follow a frame later.
  const lagging = useDeferredValue(query.data);
  const work = query.data && lagging?.turnover.id === query.data.turnover.id ? lagging : query.data;
  if (!work) {
    return (
      <Screen title="Turnover" back="/home">
        <SyncLine hideWhenSent />
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  // A sheet that was opened for one turnover must never act on the next.
  return (
    <BoardState key={work.turnover.id} work={work}>
      {screen}
    </BoardState>
  );
}
