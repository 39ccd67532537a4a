import type { Context, Staff } from '../context';
import { notify } from '../notifications/notify';
import { guidebookChanged } from './revision';

/** Refreshes guests' copies and tells the property's team. */
export async function hostEdited(ctx: Context<Staff>, propertyId: string, text?: string): Promise<void> {
  await guidebookChanged(ctx, propertyId);
  await notify(ctx, { kind: 'property_updated', propertyId, subjectId: propertyId, text });
}
