import { router, type Href } from 'expo-router';
import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import { plural } from '@guestbook/domain/words';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { draftNames, useDraftNames } from '@/lib/hooks/useDraftNames';
import { DraftMark } from '../property/Unsaved';
import type { SteadyWork } from './steadyWork';

export type MenuSheet = 'assign' | 'usual' | 'reset';

interface Props {
  work: SteadyWork;
  /** Called with nothing when a row leads to another screen. */
  onSheet(sheet: MenuSheet | undefined): void;
}

/** The rows that lead from a turnover, each only for those who may use it. */
export function TurnoverMenu({ work: { summary, turnover, nextItems, usualCleanerName }, onSheet }: Props) {
  const manages = may(summary.access, 'manageTurnovers');
  const tasks = (nextItems ?? turnover.items).length;
  const unsaved = useDraftNames().includes(draftNames.checklist(summary.id, 'turnover'));
  const go = (href: Href) => () => {
    onSheet(undefined);
    router.push(href);
  };
  return (
    <>
      {manages && allows(turnover, 'change') && (
        <Row
          icon="person-outline"
          title="Cleaner and due time"
          detail={usualCleanerName ? `Usually ${usualCleanerName}` : undefined}
          onPress={() => onSheet('assign')}
        />
      )}
      {manages && !allows(turnover, 'change') && (
        <Row
          icon="person-outline"
          title="Usual cleaner"
          detail={usualCleanerName ?? 'Nobody yet'}
          onPress={() => onSheet('usual')}
        />
      )}
      {manages && allows(turnover, 'reset') && (
        <Row icon="refresh-outline" title="Reset to Needs Cleaning" onPress={() => onSheet('reset')} />
      )}
      {manages && (
        <Row
          icon="checkbox-outline"
          title="Checklist"
          detail={tasks ? plural(tasks, 'task') : 'No tasks yet'}
          trailing={unsaved && <DraftMark />}
          onPress={go(`/properties/${summary.id}/checklist`)}
        />
      )}
      <Row icon="time-outline" title="History" onPress={go(`/properties/${summary.id}/history`)} />
      <Row
        icon="construct-outline"
        title="Issues"
        trailing={summary.openIssues > 0 && <Pill tone="bad" label={`${summary.openIssues} open`} />}
        onPress={go(`/properties/${summary.id}/issues`)}
      />
      {may(summary.access, 'reportIssues') && (
        <Row icon="warning-outline" title="Report an issue" onPress={go(`/properties/${summary.id}/report`)} />
      )}
    </>
  );
}
