import { StyleSheet } from 'react-native';
import type { TurnoverHead } from '@guestbook/domain/contract/turnovers';
import { momentLabel } from '@guestbook/domain/times';
import { allows, phaseOf, type TurnoverPhase } from '@guestbook/domain/turnoverRules';
import { whoLine } from '@guestbook/domain/turnoverWords';
import { isOverdue } from '@guestbook/domain/urgency';
import { turnoverStatusLabels } from '@guestbook/domain/vocabulary';
import { capitalized } from '@guestbook/domain/words';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Progress } from '@/components/ui/Progress';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, tones, type Tone } from '@/constants/tokens';
import { useConnection, useUser } from '@/lib/hooks/session';

const needsCleaning = { label: turnoverStatusLabels.needs_cleaning, tone: 'attention' } as const;

const pills: Record<TurnoverPhase, { label: string; tone: Tone; icon?: IconName }> = {
  waiting: needsCleaning,
  unconfirmed: needsCleaning,
  running: { label: turnoverStatusLabels.in_progress, tone: 'active' },
  ready: { label: turnoverStatusLabels.ready, tone: 'good', icon: 'checkmark' },
  finished: { label: 'Submitted', tone: 'good' },
  stopped: { label: 'Not finished', tone: 'plain' },
};

function UnsentPill() {
  const online = useConnection((connection) => connection.online);
  return <Pill icon="cloud-upload-outline" label={online ? 'Submitted, sending' : 'Submitted, waiting for signal'} />;
}

/** A turnover's status, and what qualifies it. A submit that is still on this device never looks ready. */
export function StatusPills({ turnover, unsent }: { turnover: TurnoverHead; unsent?: boolean }) {
  if (unsent) return <UnsentPill />;
  const phase = phaseOf(turnover);
  return (
    <>
      <Pill {...pills[phase]} />
      {phase === 'unconfirmed' && <Pill tone="active" label="To confirm" />}
      {turnover.incomplete && <Pill tone="attention" label="Incomplete" />}
    </>
  );
}

/** One short line with its icon. */
export function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  const color = tone ? tones[tone].text : colors.secondary;
  return (
    <Inline gap="xs" style={styles.fact}>
      <Icon name={icon} size={16} color={color} />
      <Text step={tone ? 'label' : 'body'} color={color}>
        {text}
      </Text>
    </Inline>
  );
}

export function WhoAndWhen({ turnover, now }: { turnover: TurnoverHead; now: number }) {
  const late = isOverdue(turnover, now);
  return (
    <Column gap="hair">
      <Fact icon="person-outline" text={whoLine(turnover, useUser().id)} />
      {turnover.submittedAt && <Fact icon="time-outline" text={capitalized(momentLabel(turnover.submittedAt, now))} />}
      {turnover.dueAt && allows(turnover, 'change') && (
        <Fact
          icon={late ? 'alert-circle' : 'time-outline'}
          tone={late ? 'bad' : undefined}
          text={`${late ? 'Overdue since' : 'Due'} ${momentLabel(turnover.dueAt, now)}`}
        />
      )}
    </Column>
  );
}

export function TaskProgress({ done, of }: { done: number; of: number }) {
  if (of === 0) return null;
  return (
    <Inline>
      <Column grow style={styles.bar}>
        <Progress done={done} of={of} label="Tasks done" color={done === of ? tones.good.text : undefined} />
      </Column>
      <Text step="caption" tone="secondary">{`${done} of ${of} done`}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, maxWidth: '100%' },
  bar: { minWidth: 48 },
});
