import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.part';

// Paths are relative because an update can move the app's folder. The system never clears the document folder.
const fileAt = (path: string) => new File(Paths.document, path);

async function replace(path: string, fill: (draft: File) => unknown) {
  const draft = fileAt(path + UNFINISHED);
  draft.create({ intermediates: true, overwrite: true });
  await fill(draft);
  await draft.move(fileAt(path), { overwrite: true });
}

/** Durable files, at paths like `queue/photos/ID.jpg`. A write is whole or absent, and throws when storage is full. */
export const files = {
  write: (path: string, content: string | Uint8Array<ArrayBuffer>) => replace(path, (draft) => draft.write(content)),

  /** Copies a picker's temporary file. */
  keep: (path: string, uri: string) => replace(path, (draft) => new File(uri).copy(draft, { overwrite: true })),

  async readText(path: string): Promise<string | undefined> {
    const file = fileAt(path);
    return file.exists ? file.text() : undefined;
  },

  /** An address that images and uploads can read in this run of the app; never store it. */
  async uri(path: string): Promise<string | undefined> {
    const file = fileAt(path);
    return file.exists ? file.uri : undefined;
  },

  /** The paths of the files directly in a folder. */
  async list(folder: string): Promise<string[]> {
    const directory = new Directory(Paths.document, folder);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File && !entry.name.endsWith(UNFINISHED))
      .map(({ name }) => `${folder}/${name}`);
  },

  async remove(path: string): Promise<void> {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async removeFolder(folder: string): Promise<void> {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
};
