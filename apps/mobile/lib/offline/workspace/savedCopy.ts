import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { DETAILS_PER_REQUEST, type PropertySummary } from '@guestbook/domain/contract/workspace';
import type { WorkspaceApi } from '@/lib/api/workspace';
import type { Device } from '../ports';
import { createCopyFiles, type SavedProperty } from './copyFiles';

export interface CopyState {
  /** Undefined until the disk or the server has given one. A property's detail holds its fresher summary. */
  list?: PropertySummary[];
  properties: ReadonlyMap<string, SavedProperty>;
  /** Properties that the server no longer shows to this user. */
  gone: ReadonlySet<string>;
  /** Why the last refresh failed. */
  error?: Error;
  /** The device could not store the last refresh. */
  unsaved: boolean;
}

interface Parts {
  userId: string;
  device: Device;
  api: WorkspaceApi;
  /** This user may no longer see the property, or its access details. */
  onAccessLost(propertyId: string): void;
}

/** What the server last said about each of a user's properties. Unchanged parts keep their identity. */
export function createSavedCopy({ userId, device, api, onAccessLost }: Parts) {
  const disk = createCopyFiles(userId, device.files);
  const state = createStore<CopyState>(() => ({ properties: new Map(), gone: new Set(), unsaved: false }));
  /** Properties whose stamp has changed, or that have never been read. */
  const behind = new Set<string>();
  let listWanted = true;

  function take(found: SavedProperty[], lost: string[] = [], fresh?: PropertySummary[]) {
    const before = state.getState();
    const properties = new Map(before.properties);
    const gone = new Set([...before.gone, ...lost]);
    const list = fresh ?? before.list;
    const rows = new Map(list?.map((summary) => [summary.id, summary]));
    let rowsChanged = false;
    for (const { id } of fresh ?? []) gone.delete(id);
    for (const id of lost) {
      if (properties.delete(id)) onAccessLost(id);
      rowsChanged = rows.delete(id) || rowsChanged;
    }
    for (const property of found) {
      const { summary, accessDetails } = property.detail;
      const known = properties.get(summary.id);
      if (known?.detail.accessDetails && !accessDetails) onAccessLost(summary.id);
      properties.set(summary.id, replaceEqualDeep(known, property));
      gone.delete(summary.id);
      rowsChanged ||= !rows.has(summary.id);
      rows.set(summary.id, summary);
    }
    state.setState({ properties, gone, list: list && rowsChanged ? [...rows.values()] : list });
  }

  async function readFromDisk(ids: string[]) {
    const found = await Promise.all(ids.map(disk.readProperty));
    take(found.filter((property) => property !== undefined));
  }

  const loaded = (async () => {
    const [list, ids] = await Promise.all([disk.readList(), disk.propertyIds()]);
    await readFromDisk(ids);
    if (list) take([...state.getState().properties.values()], [], list);
  })();

  async function readList() {
    const { list, properties } = state.getState();
    const older = new Map(list?.map((summary) => [summary.id, summary]));
    const fresh = (await api.summaries()).map((summary) => replaceEqualDeep(older.get(summary.id), summary));
    const ids = new Set(fresh.map(({ id }) => id));
    for (const { id, stamp } of fresh) if (properties.get(id)?.detail.summary.stamp !== stamp) behind.add(id);
    const lost = [...properties.keys()].filter((id) => !ids.has(id));
    take([], lost, replaceEqualDeep(list, fresh));
  }

  async function readDetails(ids: string[]) {
    const readAt = device.clock.now();
    const details = await api.details(ids);
    const shown = new Set(details.map(({ summary }) => summary.id));
    for (const id of ids) behind.delete(id);
    take(
      details.map((detail) => ({ detail, readAt })),
      ids.filter((id) => !shown.has(id)),
    );
  }

  async function save() {
    const { list, properties, gone } = state.getState();
    if (list) state.setState({ unsaved: !(await disk.save(list, properties, gone)) });
  }

  return {
    state,
    loaded,
    /** Has the next refresh compare every property's stamp. */
    wantList: () => void (listWanted = true),
    isBehind: () => behind.size > 0,
    reread: (ids: string[]) => loaded.then(() => readFromDisk(ids)),
    erase: disk.erase,

    /** Reads these properties, and fills the last request with others that are behind. */
    async refresh(wanted: string[]): Promise<void> {
      await loaded;
      const withList = listWanted;
      listWanted = false;
      try {
        if (withList) await readList();
        const ids = [...new Set([...wanted, ...behind])];
        for (let from = 0; from < Math.min(ids.length, wanted.length || 1); from += DETAILS_PER_REQUEST) {
          await readDetails(ids.slice(from, from + DETAILS_PER_REQUEST));
        }
        state.setState({ error: undefined });
      } catch (error) {
        listWanted ||= withList;
        state.setState({ error: error as Error });
        throw error;
      } finally {
        await save();
      }
    },
  };
}

export type SavedCopy = ReturnType<typeof createSavedCopy>;
