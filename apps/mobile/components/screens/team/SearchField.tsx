import { Field } from '@/components/ui/Field';

/** A list this long gets a search field. */
export const SEARCH_FROM = 9;

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether every word of the search is in one of the texts, whatever its case and accents. */
export function matches(search: string, ...texts: (string | null)[]): boolean {
  const all = plain(texts.join(' '));
  return plain(search)
    .split(/\s+/)
    .every((word) => all.includes(word));
}

export function SearchField(props: { label: string; value: string; onChange(value: string): void }) {
  const { label, value, onChange } = props;
  return (
    <Field hideLabel exact inputMode="search" label={label} placeholder={label} value={value} onChangeText={onChange} />
  );
}
