import { SwitchMark, type OnOff } from './Row';
import { Tap } from './Tap';

/** A switch by itself, for the `controls` of a row. */
export function Switch({ label, value, onChange, disabled }: OnOff & { label: string }) {
  return (
    <Tap role="switch" aria-label={label} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <SwitchMark on={value} />
    </Tap>
  );
}
