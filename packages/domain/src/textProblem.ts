import { countChars, limits } from './limits';

/** Why text would be refused, for forms that do not load the contract's schemas. */
export function textProblem(
  text: string,
  { most = limits.textChars, whenEmpty }: { most?: number; whenEmpty?: string } = {},
) {
  const length = countChars(text.trim());
  if (length > most) return `Use ${most.toLocaleString('en-US')} characters or fewer.`;
  return length === 0 ? whenEmpty : undefined;
}
