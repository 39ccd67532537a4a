import { useRef } from 'react';
import { ApiError } from '@/lib/api/errors';

/**
 * Adds one record however often its form is sent. A first try that got no answer may have arrived, so the next one
 * repeats it, which is safe, and then applies what the form says now.
 */
export function useAddOnce<Fields, Added extends { id: string }>(
  add: (fields: Fields) => Promise<Added>,
  change: (id: string, fields: Fields) => Promise<Added> | Promise<void>,
) {
  const unsettled = useRef<{ fields: Fields; added?: Added }>(undefined);
  return async (fields: Fields): Promise<Added> => {
    const again = unsettled.current !== undefined;
    const first = (unsettled.current ??= { fields });
    try {
      first.added ??= await add(first.fields);
      const changed = again ? await change(first.added.id, fields) : undefined;
      unsettled.current = undefined;
      return changed ?? first.added;
    } catch (error) {
      const notThere = error instanceof ApiError && (first.added ? error.status === 404 : !error.passing);
      if (notThere) unsettled.current = undefined;
      throw error;
    }
  };
}
