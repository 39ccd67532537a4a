import type { Wifi } from '@guestbook/domain/contract/pages';
import { Field, type FieldProps } from '@/components/ui/Field';

/** A space that came along with a paste cannot be seen, but is kept. */
const edgeSpace = (text = '') =>
  text === text.trim() ? undefined : 'This starts or ends with a space, which is kept.';

export function WifiFields({
  text,
}: {
  text(field: keyof Wifi): Pick<FieldProps, 'value' | 'error' | 'onChangeText'>;
}) {
  const [name, password] = [text('wifiName'), text('wifiPassword')];
  return (
    <>
      <Field
        label="WiFi network"
        exact
        autoComplete="off"
        hint={password.value && !name.value ? 'Guests need this name to find the network.' : edgeSpace(name.value)}
        {...name}
      />
      <Field
        label="WiFi password"
        exact
        autoComplete="off"
        hint={edgeSpace(password.value) ?? 'Shown on both the WiFi page and the arrival page.'}
        {...password}
      />
    </>
  );
}
