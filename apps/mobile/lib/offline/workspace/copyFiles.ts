import type { PropertyDetail, PropertySummary } from '@guestbook/domain/contract/workspace';
import { inTurn } from '../inTurn';
import type { Device } from '../ports';

const COPY_FORMAT = 1;

export interface SavedProperty {
  detail: PropertyDetail;
  /** By this device's clock. It tells when the detail's signed addresses need renewing. */
  readAt: number;
}

export const copyFolder = (userId: string) => `workspace/${userId}`;

/** The saved copy on disk: a list, and a file for each property, so that one change rewrites one small file. */
export function createCopyFiles(userId: string, files: Device['files']) {
  const listPath = `${copyFolder(userId)}/list.json`;
  const folder = `${copyFolder(userId)}/properties`;
  const turn = inTurn();
  /** What each file is known to hold. */
  const onDisk = new Map<string, unknown>();
  let fromNewerVersion = false;
  let erased = false;

  async function read<Content>(path: string): Promise<Content | undefined> {
    try {
      const { format, content } = JSON.parse((await files.readText(path)) ?? '') as {
        format: number;
        content: Content;
      };
      fromNewerVersion ||= format > COPY_FORMAT;
      if (format !== COPY_FORMAT) return undefined;
      onDisk.set(path, content);
      return content;
    } catch {
      // Absent or unreadable: the next refresh writes it again.
      return undefined;
    }
  }

  async function write(path: string, content: unknown) {
    if (onDisk.get(path) === content) return;
    await files.write(path, JSON.stringify({ format: COPY_FORMAT, content }));
    onDisk.set(path, content);
  }

  return {
    readList: () => read<PropertySummary[]>(listPath),
    readProperty: (id: string) => read<SavedProperty>(`${folder}/${id}`),
    propertyIds: async () => (await files.list(folder).catch(() => [])).map((path) => path.slice(folder.length + 1)),

    /** Makes the disk match, also after an eviction. Resolves to whether all of it is saved. */
    save: (list: PropertySummary[], properties: ReadonlyMap<string, SavedProperty>, gone: ReadonlySet<string>) =>
      turn(async () => {
        if (erased || fromNewerVersion) return false;
        const present = new Set([...(await files.list(copyFolder(userId))), ...(await files.list(folder))]);
        for (const path of onDisk.keys()) if (!present.has(path)) onDisk.delete(path);
        for (const id of gone) if (present.has(`${folder}/${id}`)) await files.remove(`${folder}/${id}`);
        for (const [id, property] of properties) {
          const path = `${folder}/${id}`;
          await write(path, property).catch(async (error: unknown) => {
            // The older file serves better than none, unless it holds access details that have been taken away.
            const older = onDisk.get(path) as SavedProperty | undefined;
            if (older?.detail.accessDetails && !property.detail.accessDetails) await files.remove(path);
            throw error;
          });
        }
        await write(listPath, list);
        return true;
      }).catch(() => false),

    erase() {
      erased = true;
      return turn(() => files.removeFolder(copyFolder(userId)));
    },
  };
}
