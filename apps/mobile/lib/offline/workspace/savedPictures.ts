import { createStore } from 'zustand/vanilla';
import type { PropertyDetail } from '@guestbook/domain/contract/workspace';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { ApiError } from '@/lib/api/errors';
import type { WorkspaceApi } from '@/lib/api/workspace';
import { createJobs } from '../jobs';
import type { Device } from '../ports';
import { mayPassLater } from '../queue/decisions';
import { copyFolder } from './copyFiles';
import type { SavedCopy } from './savedCopy';

export const THUMBNAIL_WIDTH = 320;
export const REFERENCE_WIDTH = 800;

/** The pictures that a job needs with no signal, the most needed first. */
function picturesOf({ summary, turnover, nextItems, issues }: PropertyDetail) {
  const references = [...turnover.items, ...(nextItems ?? [])].flatMap(({ referencePhoto }) => referencePhoto ?? []);
  const taken = [...issues.flatMap(({ media }) => media), ...(turnover.submittedAt ? [] : turnover.media)];
  const small = [...(summary.cover ? [summary.cover] : []), ...taken.filter(({ status }) => status === 'ready')];
  return [
    ...references.map(({ id }) => ({ id, width: REFERENCE_WIDTH }) as const),
    ...small.map(({ id }) => ({ id, width: THUMBNAIL_WIDTH }) as const),
  ];
}

/** Keeps a folder of pictures in step with the saved copy. A picture never changes, so each is fetched once. */
export function createSavedPictures(userId: string, device: Device, api: WorkspaceApi, copy: SavedCopy) {
  const { files } = device;
  const folder = `${copyFolder(userId)}/pictures`;
  const pathOf = (id: string, width: ImageWidth) => `${folder}/${id}-${width}.jpg`;
  const jobs = createJobs(device);
  /** `saved` holds paths, and `missing` counts those still to fetch. */
  const state = createStore(() => ({ saved: new Set<string>() as ReadonlySet<string>, missing: 0, unsaved: false }));
  const refused = new Set<string>();
  let wanted = new Map<string, { id: string; width: ImageWidth }>();
  let todo: string[] = [];
  let planned = false;
  let stopped = false;

  const findSaved = async () => state.setState({ saved: new Set(await files.list(folder).catch(() => [])) });
  void findSaved();

  async function plan() {
    planned = true;
    await findSaved();
    const { saved } = state.getState();
    for (const path of saved) if (!wanted.has(path)) await files.remove(path);
    todo = [...wanted.keys()].filter((path) => !saved.has(path) && !refused.has(path)).reverse();
  }

  async function fetchOne(path: string, id: string, width: ImageWidth) {
    const bytes = await api.picture(id, width).catch((error: unknown) => {
      if (!(error instanceof ApiError) || mayPassLater(error.status)) throw error;
    });
    if (!bytes) return void refused.add(path);
    if (stopped) return;
    await files.write(path, bytes).catch((error: unknown) => {
      state.setState({ unsaved: true });
      throw error;
    });
    state.setState(({ saved }) => ({ saved: new Set(saved).add(path), unsaved: false }));
  }

  async function step() {
    if (!planned) await plan();
    state.setState(todo.length > 0 ? { missing: todo.length } : { missing: 0, unsaved: false });
    const path = todo.pop();
    if (!path) return false;
    const picture = wanted.get(path);
    try {
      if (picture) await fetchOne(path, picture.id, picture.width);
    } catch (error) {
      todo.unshift(path);
      throw error;
    }
    return true;
  }

  return {
    state,
    pathOf,
    wake: jobs.wake,
    idle: jobs.idle,

    /** Call it after each refresh. */
    update(): void {
      const pictures = [...copy.state.getState().properties.values()].flatMap(({ detail }) => picturesOf(detail));
      wanted = new Map(pictures.map((picture) => [pathOf(picture.id, picture.width), picture]));
      const { saved } = state.getState();
      state.setState({ missing: [...wanted.keys()].filter((path) => !saved.has(path) && !refused.has(path)).length });
      planned = false;
      jobs.run(`${userId}/pictures`, { step });
    },

    stop(): void {
      stopped = true;
      jobs.stop();
    },
  };
}
