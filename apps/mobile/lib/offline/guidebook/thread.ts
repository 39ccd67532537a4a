import type { Message } from '@guestbook/domain/contract/messages';
import { guidebookFolder } from '@guestbook/domain/savedGuidebook';
import { files } from '@/lib/device/files';
import { FORMAT, parseStored, readShelf } from './shelf';

const MOST_SAVED = 100;

/** A message's words. Its photos are only counted, since their addresses expire. */
export type SavedMessage = Omit<Message, 'media'> & { photoCount: number };

/** Inside the guidebook's folder, so that whatever erases the copy erases this too. */
const pathOf = (code: string) => `${guidebookFolder(code)}/messages/thread.json`;

export async function readThread(code: string, stayId: string): Promise<SavedMessage[]> {
  const text = await files.readText(pathOf(code));
  const messages = (text ? parseStored<{ messages: SavedMessage[] }>(text)?.messages : undefined) ?? [];
  return messages.filter((message) => message.stayId === stayId);
}

async function writeThread(code: string, messages: SavedMessage[]): Promise<void> {
  if (!(await readShelf()).some((entry) => entry.code === code)) return;
  await files.write(pathOf(code), JSON.stringify({ format: FORMAT, messages }));
}

export async function saveThread(code: string, thread: Message[]): Promise<void> {
  const messages = thread
    .slice(-MOST_SAVED)
    .map(({ media, ...message }): SavedMessage => ({ ...message, photoCount: media.length }));
  await writeThread(code, messages);
}

export const isUnreadReply = ({ senderRole, readAt }: SavedMessage) => senderRole !== 'guest' && !readAt;

export async function markThreadRead(code: string, stayId: string): Promise<void> {
  const messages = await readThread(code, stayId);
  if (!messages.some(isUnreadReply)) return;
  const readAt = new Date().toISOString();
  await writeThread(
    code,
    messages.map((message) => (isUnreadReply(message) ? { ...message, readAt } : message)),
  );
}
