import type { Media } from '@guestbook/domain/contract/media';
import { timeZone } from '@/lib/api/analytics';
import { useConnection } from '@/lib/api/connection';
import { unreachable } from '@/lib/api/errors';
import { issuesApi } from '@/lib/api/issues';
import { mediaUrl, reachableUrl } from '@/lib/api/media';
import { turnoversApi } from '@/lib/api/turnovers';
import { openUrl } from '@/lib/device/openUrl';

/** The record is read again because the signature in a saved address may have expired. */
function openReport(record: Promise<{ reportUrl: string }>) {
  const zone = encodeURIComponent(timeZone());
  return openUrl(record.then(({ reportUrl }) => `${reachableUrl(reportUrl)}&tz=${zone}`));
}

export const printTurnover = (id: string) => openReport(turnoversApi.read(id));

export const printIssue = (id: string) => openReport(issuesApi.read(id));

export async function downloadPhoto(photo: Media): Promise<void> {
  // Otherwise the browser would open a tab with its own error page.
  if (!useConnection.getState().online) throw unreachable();
  await openUrl(`${mediaUrl(photo)}&download=1`);
}
