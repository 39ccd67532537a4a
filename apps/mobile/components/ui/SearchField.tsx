import { Field } from './Field';

/** A list this long gets a search field. */
export const SEARCH_FROM = 9;

export function SearchField(props: { label: string; value: string; onChange(value: string): void }) {
  const { label, value, onChange } = props;
  return (
    <Field hideLabel exact inputMode="search" label={label} placeholder={label} value={value} onChangeText={onChange} />
  );
}
