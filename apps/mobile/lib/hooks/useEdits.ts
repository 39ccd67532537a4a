import { useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/errors';
import { focusInView } from '@/lib/device/keyboard';
import { useUser } from './session';
import { useDraft } from './useDraft';

interface Options<Values> {
  /** The contract's rules for the fields. */
  schema: z.ZodType;
  /** The server's values, which may change while the form is open. */
  saved: Values;
  /** Names the draft that keeps the edits across a back gesture or a restart. */
  draft: string;
}

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/**
 * A form over a saved record that holds only what was edited. Untouched fields follow
 * the server and are never sent, so a stale copy cannot overwrite a newer value.
 */
export function useEdits<Values extends object>({ schema, saved, draft: name }: Options<Values>) {
  const draft = useDraft<Partial<Values>>(useUser().id, name, {});
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [failure, setFailure] = useState<string>();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const refAt = (path: string) => (input: TextInput | null) => void inputs.set(path, input);
  const differing = (edits: Partial<Values>) =>
    Object.fromEntries(
      Object.entries(edits).filter(([field, value]) => !same(value, saved[field as keyof Values])),
    ) as Partial<Values>;
  const changes = differing(draft.value);
  const values: Values = { ...saved, ...changes };

  // Saved from another device meanwhile, the draft would be marked in lists with nothing here to save or discard.
  const overtaken = Object.keys(draft.value).length > 0 && Object.keys(changes).length === 0;
  const { set: setDraft } = draft;
  useEffect(() => {
    if (overtaken) setDraft(undefined);
  }, [overtaken, setDraft]);

  function set(edits: Partial<Values>) {
    const next = differing({ ...changes, ...edits });
    if (Object.keys(next).length > 0) draft.set(next);
    else draft.clear();
    setErrors(Object.fromEntries(Object.entries(errors).filter(([path]) => !(path.replace(/\..*/, '') in edits))));
    setFailure(undefined);
  }

  return {
    ready: draft.loaded,
    values,
    changes,
    edited: Object.keys(changes).length > 0,
    errors,
    failure,
    set,
    /** The `ref` of the field at this path, which gets the focus when it is the first that is wrong. */
    refAt,

    /** The props of a text field. */
    text: (field: keyof Values & string) => ({
      ref: refAt(field),
      value: String(values[field]),
      error: errors[field],
      onChangeText: (text: string) => set({ [field]: text } as Partial<Values>),
    }),

    /** Shows what is wrong beside each field, if anything is. */
    validate(): boolean {
      const issues = schema.safeParse(values).error?.issues ?? [];
      setErrors(Object.fromEntries([...issues].reverse().map(({ path, message }) => [path.join('.'), message])));
      setFailure(issues[0]?.message);
      const wrong = issues[0] && inputs.get(issues[0].path.join('.'));
      // Once the messages have taken their room.
      if (wrong) requestAnimationFrame(() => focusInView(wrong));
      return issues.length === 0;
    },

    /** Resolves to the server's answer, or to nothing after a failure, which keeps the edits. */
    async send<Result>(save: (changes: Partial<Values>) => Promise<Result>): Promise<Result | undefined> {
      setFailure(undefined);
      try {
        const result = await save(changes);
        draft.clear();
        return result;
      } catch (error) {
        setErrors((error instanceof ApiError && error.detail.fields) || {});
        setFailure((error as Error).message);
        return undefined;
      }
    },

    discard() {
      draft.clear();
      setErrors({});
      setFailure(undefined);
    },
  };
}

export type Edits<Values extends object> = ReturnType<typeof useEdits<Values>>;
