import type { PropertySummary } from '@guestbook/domain/contract/workspace';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { call, send } from './client';
import { unreachable } from './errors';
import { requireToken, type TokenSource } from './transport';

/** An answer with no list is not ours, and must never be read as "no properties". */
function listed<List extends { items: unknown[] }>(answer: List | undefined): List {
  if (!answer || !Array.isArray(answer.items)) throw unreachable();
  return answer;
}

export const workspaceApiFor = (source: TokenSource) => ({
  async summaries(): Promise<PropertySummary[]> {
    const all: PropertySummary[] = [];
    let cursor: string | undefined;
    do {
      const page = listed(await call('GET /workspace', { query: { cursor }, token: requireToken(source) }));
      all.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return all;
  },

  details: async (ids: string[]) =>
    listed(await call('GET /workspace/details', { query: { ids: ids.join() }, token: requireToken(source) })).items,

  /** By token, because a saved picture's signed address may have expired. */
  async picture(id: string, w: ImageWidth) {
    const request = { url: `/media/${id}/file`, params: { w }, responseType: 'arraybuffer' } as const;
    return new Uint8Array((await send<ArrayBuffer>(request, { token: requireToken(source) })).data);
  },
});

export type WorkspaceApi = ReturnType<typeof workspaceApiFor>;
