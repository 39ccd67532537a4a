import { randomUUID } from 'node:crypto';
import { offlineByDefault, templateTitles } from '@guestbook/domain/pageTemplates';
import { templateTypes } from '@guestbook/domain/pageTypes';
import { flag } from '../../db/tables/columns';
import type { Context } from '../context';

export const emptyBody = { bodyHtml: '', blocks: '[]', excerpt: '' };

/** Gives a new property its empty, hidden pages and blank arrival details. */
export async function startGuidebook({ db, now }: Context, propertyId: string): Promise<void> {
  const pages = templateTypes.map((type, position) => ({
    ...emptyBody,
    id: randomUUID(),
    propertyId,
    type,
    title: templateTitles[type],
    position,
    visible: flag(false),
    offline: flag(offlineByDefault.includes(type)),
    awaitingContent: flag(true),
    updatedAt: now,
  }));
  await db.insertInto('pages').values(pages).execute();
  await db
    .insertInto('arrivals')
    .values({
      propertyId,
      wifiName: '',
      wifiPassword: '',
      doorAccess: '',
      parking: '',
      thermostat: '',
      emergencyContacts: '[]',
      walkthrough: '',
    })
    .execute();
}
