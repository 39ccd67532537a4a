import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.part';
const FINISHED = '.next';

// Paths are relative because an update can move the app's folder. The system never clears the document folder.
const fileAt = (path: string) => new File(Paths.document, path);

/** Overwriting deletes the old file before it moves the new one. If the app died in between, this ends the move. */
function settled(path: string): File {
  const finished = fileAt(path + FINISHED);
  if (finished.exists) finished.moveSync(fileAt(path), { overwrite: true });
  return fileAt(path);
}

async function replace(path: string, fill: (draft: File) => unknown) {
  const draft = fileAt(path + UNFINISHED);
  draft.create({ intermediates: true, overwrite: true });
  try {
    await fill(draft);
  } catch (error) {
    // Half a file would hold on to the last of a full disk.
    if (draft.exists) draft.delete();
    throw error;
  }
  draft.moveSync(fileAt(path + FINISHED), { overwrite: true });
  settled(path);
}

/** Durable files, at paths like `queue/photos/ID.jpg`. A write is whole or absent, and throws when storage is full. */
export const files = {
  write: (path: string, content: string | Uint8Array<ArrayBuffer>) => replace(path, (draft) => draft.write(content)),

  /** Copies a picker's temporary file. */
  keep: (path: string, uri: string) => replace(path, (draft) => new File(uri).copy(draft, { overwrite: true })),

  async readText(path: string): Promise<string | undefined> {
    const file = settled(path);
    return file.exists ? file.text() : undefined;
  },

  /** An address that images and uploads can read in this run of the app; never store it. */
  async uri(path: string): Promise<string | undefined> {
    const file = settled(path);
    return file.exists ? file.uri : undefined;
  },

  /** The paths of the files directly in a folder. */
  async list(folder: string): Promise<string[]> {
    const directory = new Directory(Paths.document, folder);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File && !entry.name.endsWith(UNFINISHED))
      .map(({ name }) => `${folder}/${name.endsWith(FINISHED) ? name.slice(0, -FINISHED.length) : name}`);
  },

  async remove(path: string): Promise<void> {
    const file = settled(path);
    if (file.exists) file.delete();
  },

  async removeFolder(folder: string): Promise<void> {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
};
