import type { z } from 'zod';
import { issueFields } from '@guestbook/domain/contract/issues';
import { noteInput } from '@guestbook/domain/contract/notes';
import { turnoverEndpoints } from '@guestbook/domain/contract/turnovers';
import { issueKindLabels } from '@guestbook/domain/issueWords';
import type { Picked } from '@/lib/device/picker';
import type { Device } from '../ports';
import type { Change, Described, Photos } from '../queue/entry';
import type { Queue } from '../queue/queue';
import type { SavedCopy } from './savedCopy';
import type { Views } from './views';

export const NO_ACCESS = 'This property no longer exists, or you no longer have access to it.';

/** The server's own rules, applied now: hours later the form is gone. */
function checked<Schema extends z.ZodType>(schema: Schema, value: z.input<Schema>): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
  return parsed.data;
}

interface Parts {
  device: Device;
  queue: Queue;
  copy: SavedCopy;
  views: Views;
}

/** Everything that is done in the field. Each resolves once it is on disk, and never waits for the network. */
export function fieldActions(propertyId: string, { device, queue, copy, views }: Parts) {
  const now = () => new Date(device.clock.now()).toISOString();
  const nameOf = () => views.property(propertyId)?.summary.name;

  const add = (change?: Change, photos?: Photos & Described) =>
    queue.add(propertyId, change && { ...change, place: nameOf() }, photos && { ...photos, place: nameOf() });

  /** The turnover on screen, and what the server needs to judge work on it later. */
  function onScreen() {
    const work = views.property(propertyId);
    if (!work) throw new Error(NO_ACCESS);
    const { turnover, previous, version } = work;
    const openedHere = turnover.id !== copy.state.getState().properties.get(propertyId)?.detail.turnover.id;
    const target = { params: { id: turnover.id }, follows: openedHere ? previous?.id : undefined };
    return { turnover, target, step: { ...target, onRefusal: 'notice' } as const, when: { seen: version, at: now() } };
  }

  const noteOf = (text: string) => {
    const body = checked(noteInput, { id: device.newId(), text, at: now() });
    return { body, text: body.text };
  };

  const issuePhotos = (ownerId: string, picked: Picked[]) =>
    ({ ownerType: 'issue', ownerId, picked, label: 'Photo for a report' }) as const;

  return {
    async start() {
      const { step, when } = onScreen();
      await add({ ...step, route: 'POST /turnovers/:id/start', body: when, label: 'Start the turnover' });
    },

    async undoStart() {
      await add({ ...onScreen().step, route: 'POST /turnovers/:id/undo-start', label: 'Undo the start' });
    },

    async tick(itemId: string, on: boolean) {
      const { turnover, step, when } = onScreen();
      await add({
        ...step,
        route: 'PUT /turnovers/:id/items/:itemId',
        params: { id: turnover.id, itemId },
        body: { checked: on, ...when },
        label: `${on ? 'Tick' : 'Untick'}: ${turnover.items.find(({ id }) => id === itemId)?.text ?? 'an item'}`,
      });
    },

    async addNote(text: string) {
      await add({ ...onScreen().target, ...noteOf(text), route: 'POST /turnovers/:id/notes', label: 'Note' });
    },

    async submit(ending: { incomplete?: boolean; note?: string } = {}) {
      const route = 'POST /turnovers/:id/submit';
      const { step, when } = onScreen();
      const body = checked(turnoverEndpoints[route].body, { ...ending, ...when });
      const label = body.incomplete ? 'Submit the turnover as incomplete' : 'Submit the turnover';
      await add({ ...step, route, body, label, text: body.note });
    },

    async startNext() {
      const { step, when } = onScreen();
      const body = { id: device.newId(), ...when };
      await add({ ...step, route: 'POST /turnovers/:id/next', body, label: 'Start a new cleaning' });
    },

    /** It takes the turnover's id because the one on screen can change while the camera is open. */
    async addPhotos(turnoverId: string, picked: Picked[], itemId?: string) {
      const shown = views.property(propertyId) && onScreen();
      const item = shown?.turnover.items.find(({ id }) => id === itemId);
      const follows = shown?.turnover.id === turnoverId ? shown.target.follows : undefined;
      const label = item ? `Photo: ${item.text}` : 'Photo of the turnover';
      await add(undefined, { ownerType: 'turnover', ownerId: turnoverId, itemId, picked, label, follows });
    },

    async removePhoto(id: string) {
      const local = views.entry(id);
      if (local && local.state !== 'delivered') await queue.discard([id]);
      else await add({ route: 'DELETE /media/:id', params: { id }, label: 'Remove a photo' });
    },

    /** Resolves to the issue's id. */
    async reportIssue(report: z.input<typeof issueFields> & { turnoverId?: string | null }, picked: Picked[] = []) {
      const id = device.newId();
      const body = { ...checked(issueFields, report), id, propertyId, turnoverId: report.turnoverId, at: now() };
      const label = `${issueKindLabels[body.kind]} report${body.room ? `: ${body.room}` : ''}`;
      await add({ route: 'POST /issues', body, label, text: body.description }, issuePhotos(id, picked));
      return id;
    },

    async addIssueNote(id: string, text: string) {
      await add({ ...noteOf(text), route: 'POST /issues/:id/notes', params: { id }, label: 'Note on a report' });
    },

    addIssuePhotos: (id: string, picked: Picked[]) => add(undefined, issuePhotos(id, picked)),
  };
}

export type FieldActions = ReturnType<typeof fieldActions>;
