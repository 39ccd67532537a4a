import { API_PREFIX } from '@guestbook/domain/routeKey';
import { urlSignature } from '../callers';
import type { Context, Staff } from '../context';

/** One record's, so that a link that is passed on opens no other report. */
export const reportScope = (id: string) => `report ${id}`;

export const reportUrl = ({ env, caller }: Context<Staff>, of: 'turnovers' | 'issues', id: string) =>
  `${env.publicUrl}${API_PREFIX}/${of}/${id}/report?sig=${urlSignature(env, caller, reportScope(id))}`;
