import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/errors';
import { drafts } from '@/lib/offline/drafts';

interface Options<Values, Parsed> {
  /** The contract's schema, so that form and server share their rules. It brings zod: keep it out of guests' screens. */
  schema: z.ZodType<Parsed, Values>;
  initial: Values;
  /** Keeps changed fields across a back gesture or a restart. Never for passwords. */
  draft?: { owner: string; name: string };
  save(values: Parsed): Promise<unknown>;
}

/** A form that shows each refusal beside its field, or as `failure` when it belongs to none. */
export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>(
  options: Options<Values, Parsed>,
) {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(options.schema),
    defaultValues: options.initial as DefaultValues<Values>,
  });
  const { owner, name } = options.draft ?? {};

  useEffect(() => {
    if (!owner || !name) return;
    void drafts.read<Partial<Values>>(owner, name).then((changed) => {
      if (changed) form.reset({ ...form.getValues(), ...changed }, { keepDefaultValues: true });
    });
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const saved = (form.formState.defaultValues ?? {}) as FieldValues;
        const changed = Object.entries(values).filter(
          ([field, value]) => JSON.stringify(value) !== JSON.stringify(saved[field]),
        );
        (changed.length ? drafts.write(owner, name, Object.fromEntries(changed)) : drafts.remove(owner, name)).catch(
          () => undefined,
        );
      },
    });
  }, [form, owner, name]);

  const submit = form.handleSubmit(async (values) => {
    try {
      await options.save(values);
      if (owner && name) await drafts.remove(owner, name);
    } catch (error) {
      const fields = Object.entries((error instanceof ApiError && error.detail.fields) || {});
      const known = fields.filter(([field]) => form.getValues(field as FieldPath<Values>) !== undefined);
      for (const [field, message] of known)
        form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
      if (known.length === 0) form.setError('root', { message: (error as Error).message });
    }
  });

  const { isSubmitting, errors } = form.formState;
  return { ...form, submit: () => void submit(), saving: isSubmitting, failure: errors.root?.message };
}
