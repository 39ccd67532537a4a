import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { Button } from './Button';
import { Field } from './Field';
import { Column, Inline } from './Stack';

interface Place {
  index: number;
  count: number;
  onMove(index: number): void;
}

function Position({ index, count, onMove }: Place) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function move() {
    const position = Number(typed);
    const fits = Number.isInteger(position) && position >= 1 && position <= count;
    setError(fits ? undefined : `Enter a number from 1 to ${count}.`);
    if (fits) onMove(position - 1);
  }

  return (
    <Field
      label="Move to position"
      placeholder={`Now ${index + 1} of ${count}`}
      inputMode="numeric"
      value={typed}
      error={error}
      onChangeText={setTyped}
      onSubmitEditing={move}
      trailing={<Button label="Move" onPress={move} />}
    />
  );
}

/** Moves a row of a `SortableList` without dragging: a step at a time or, with `byPosition`, straight to a place. */
export function MoveSteps({ byPosition, onDone, ...place }: Place & { byPosition: boolean; onDone(): void }) {
  const { index, count, onMove } = place;
  return (
    <Column gap="sm" style={styles.steps}>
      <Inline wrap>
        <Button label="Move up" disabled={index === 0} onPress={() => onMove(index - 1)} style={styles.step} />
        <Button
          label="Move down"
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
          style={styles.step}
        />
        <Button kind="link" label="Done" onPress={onDone} />
      </Inline>
      {byPosition && <Position {...place} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { padding: space.sm, borderTopWidth: 1, borderColor: colors.line },
  step: { flexGrow: 1, paddingHorizontal: space.sm },
});
