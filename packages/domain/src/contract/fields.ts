import { z } from 'zod';
import { countChars, limits } from '../limits';

export const id = z.uuid({ error: 'This is not a valid id.' }).toLowerCase();
export const moment = z.iso.datetime({ offset: true }).overwrite((value) => {
  // Phones send it as it is stored, and converting costs more than the rest of a tick's checks.
  if (value.length === 24 && value.endsWith('Z')) return value;
  const time = new Date(value);
  return Number.isNaN(time.getTime()) ? value : time.toISOString();
});

/** Kept exactly as typed, as passwords and door codes must be. Only NUL goes, which PostgreSQL cannot store. */
export const exactText = (max: number) =>
  z
    .string({ error: 'Enter some text.' })
    .overwrite((value) => value.replaceAll('\0', ''))
    .refine((value) => value.length <= max || countChars(value) <= max, {
      error: `Use ${max.toLocaleString('en-US')} characters or fewer.`,
    })
    .meta({ maxLength: max });

export const text = (max: number = limits.textChars) => exactText(max).trim();

export const requiredText = (whenEmpty: string, max: number = limits.textChars) =>
  text(max).min(1, { error: whenEmpty });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().optional() });

/** `cursor` is the `next` of the page before. */
export const paging = (size = 50, most = 200) =>
  z.object({
    cursor: exactText(500).optional(),
    limit: z.coerce.number<number>().int().min(1).max(most).default(size),
  });

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;
