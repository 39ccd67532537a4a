import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { may } from '@guestbook/domain/permissions';
import { allows } from '@guestbook/domain/turnoverRules';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { confirm, toastError } from '@/components/ui/Overlays';
import { goBack } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { useBoard, useTicks } from './boardState';
import { useLateCheckoutToast } from './LateCheckout';

function Tool({ icon, label, count, onPress }: { icon: IconName; label: string; count?: number; onPress(): void }) {
  return (
    <Tap onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={22} />
      <Text step="caption" center maxFontSizeMultiplier={1.4}>
        {count ? `${label} (${count})` : label}
      </Text>
    </Tap>
  );
}

const SubmitButton = memo(function SubmitButton({ allTicked }: { allTicked: boolean }) {
  const { open } = useBoard();
  return (
    <Button
      kind={allTicked ? 'main' : 'outline'}
      label="Submit turnover"
      onPress={() => open('submit')}
      style={styles.step}
    />
  );
});

/** The only part of the footer that follows the ticks. */
function Submit() {
  return <SubmitButton allTicked={useTicks().checked.size >= useBoard().work.turnover.items.length} />;
}

function NextStep() {
  const { work, open } = useBoard();
  const { turnover, summary } = work;
  const actions = useFieldActions(summary.id);
  const [openOnArrival] = useState(allows(turnover, 'change'));

  async function startNext() {
    const detail =
      'Do this when guests have stayed since the last cleaning. A fresh checklist opens and the host is told.';
    if (await confirm({ title: 'Start a new cleaning?', detail, action: 'Start cleaning' })) await actions.startNext();
  }

  if (allows(turnover, 'openNext') && may(summary.access, 'manageTurnovers') && !work.submitUnsent) {
    return <Button icon="refresh" label="Reset to Needs Cleaning" onPress={() => open('reset')} />;
  }
  if (!may(summary.access, 'runTurnovers')) return null;
  if (allows(turnover, 'start')) {
    return <Button kind="main" label="Start turnover" onPress={() => actions.start().catch(toastError)} />;
  }
  if (allows(turnover, 'submit')) return <Submit />;
  // Someone who has just finished wants to leave, and a second tap on the same spot must not start over.
  if (openOnArrival) return <Button kind="main" label="Done" onPress={() => goBack('/home')} />;
  return <Button label="Start a new cleaning" onPress={() => startNext().catch(toastError)} style={styles.step} />;
}

/** Everything that a cleaner needs besides the ticks, within reach of a thumb. */
export function BoardFooter() {
  const { work, open } = useBoard();
  const { turnover, summary } = work;
  useLateCheckoutToast();
  const report = () => router.push(`/properties/${summary.id}/report`);
  return (
    <>
      <Inline gap="hair" style={styles.tools}>
        {work.accessDetails && <Tool icon="key-outline" label="Access" onPress={() => open('access')} />}
        <Tool icon="camera-outline" label="Photos" count={turnover.media.length} onPress={() => open('photos')} />
        <Tool
          icon="chatbubble-outline"
          label="Notes"
          count={turnover.noteEntries.length}
          onPress={() => open('notes')}
        />
        {may(summary.access, 'reportIssues') && <Tool icon="warning-outline" label="Report" onPress={report} />}
      </Inline>
      <NextStep />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'stretch', marginTop: -space.sm, marginBottom: -space.xs },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: space.xs,
    gap: space.hair,
    minHeight: 48,
  },
  step: { minHeight: 48 },
});
