import { createContext, Fragment, use, type ReactNode } from 'react';
import type { Media } from '@guestbook/domain/contract/media';
import type { Note } from '@guestbook/domain/contract/notes';
import { badInput } from '../../core/errors';
import { printPage } from '../printPage';
import { reportStyles } from './reportTokens';

export interface Letterhead {
  property: { name: string; address: string };
  printedBy: string;
  printedAt: string;
  timeZone: string;
}

export type CaptionedPhoto = Media & { caption?: string; late?: boolean };

/** Work that took longer than this to arrive was done offline, so both of its times are shown. */
const PROMPT_MILLISECONDS = 60_000;

function clockIn(timeZone: string) {
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', {
      ...day,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    });
  } catch {
    throw badInput('Use a time zone such as Europe/Lisbon.', 'tz');
  }
}

const Clock = createContext(clockIn('UTC'));

export function Time({ at, receivedAt }: { at: string; receivedAt?: string | null }) {
  const delayed = receivedAt && Date.parse(receivedAt) - Date.parse(at) > PROMPT_MILLISECONDS;
  return (
    <>
      <time dateTime={at}>{use(Clock).format(new Date(at))}</time>
      {delayed && (
        <span className="quiet">
          {' '}
          (received <Time at={receivedAt} />)
        </span>
      )}
    </>
  );
}

/** Nothing when it has not happened. */
export const deed = (name: string | null, at: string | null, receivedAt?: string | null) =>
  at && (
    <>
      <bdi>{name}</bdi>, <Time at={at} receivedAt={receivedAt} />
    </>
  );

export function Facts({ of }: { of: Record<string, ReactNode> }) {
  const known = Object.entries(of).filter(([, value]) => value);
  return (
    <dl>
      {known.map(([label, value]) => (
        <Fragment key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

export const Words = ({ text }: { text: string }) => (
  <p className="words" dir="auto">
    {text}
  </p>
);

function Photo({ photo, width }: { photo: CaptionedPhoto; width: number }) {
  const { url, status, caption, late, senderName, takenAt, receivedAt, sha256 } = photo;
  return (
    <figure>
      {status === 'ready' ? (
        <img src={`${url}&w=${width}`} alt={caption ?? 'Photo'} />
      ) : (
        <div className="absent">{status === 'failed' ? 'Never arrived' : 'Still uploading'}</div>
      )}
      <figcaption>
        {caption && <b dir="auto">{caption}</b>}
        {late && <span className="bad">Added late</span>}
        <span>
          Sent by <bdi>{senderName ?? 'a guest'}</bdi>
        </span>
        {takenAt && (
          <span>
            Taken <Time at={takenAt} />
          </span>
        )}
        {receivedAt && (
          <span>
            Received <Time at={receivedAt} />
          </span>
        )}
        {sha256 && <code>SHA-256 {sha256}</code>}
        {status === 'ready' && <a href={`${url}&download=1`}>Download as stored</a>}
      </figcaption>
    </figure>
  );
}

export function Photos({ of, large = false }: { of: CaptionedPhoto[]; large?: boolean }) {
  if (of.length === 0) return null;
  return (
    <div className={large ? 'photos large' : 'photos'}>
      {of.map((photo) => (
        <Photo key={photo.id} photo={photo} width={large ? 1280 : 800} />
      ))}
    </div>
  );
}

const noteLabels: Record<Note['kind'], string> = {
  note: '',
  submit: 'On submitting: ',
  reset: 'On resetting: ',
  resolved: 'Resolved: ',
  reopened: 'Reopened: ',
};

export function Notes({ of }: { of: Note[] }) {
  if (of.length === 0) return null;
  return (
    <section>
      <h2>Notes</h2>
      {of.map(({ id, kind, authorName, createdAt, receivedAt, late, text }) => (
        <article key={id}>
          <p className="quiet">
            {noteLabels[kind]}
            {deed(authorName, createdAt, receivedAt)} {late && <span className="bad">Added late</span>}
          </p>
          <Words text={text} />
        </article>
      ))}
    </section>
  );
}

export function renderReport(head: Letterhead, { kind, id }: { kind: string; id: string }, content: ReactNode): string {
  const clock = clockIn(head.timeZone);
  const { name, address } = head.property;
  return printPage(
    { title: `${kind}: ${name}`, styles: reportStyles },
    <main>
      <Clock value={clock}>
        <header>
          <p className="kind">{kind}</p>
          <h1 dir="auto">{name}</h1>
          {address && <Words text={address} />}
        </header>
        {content}
        <footer>
          <p>
            Record {id}. Printed by {deed(head.printedBy, head.printedAt)}. Times are in{' '}
            {clock.resolvedOptions().timeZone}.
          </p>
          <p>
            {"“Received” times are the server's; other times of work in the field come from the person's phone. "}
            Each SHA-256 is that of the photo as stored, and shows that a downloaded copy is unchanged.
          </p>
        </footer>
      </Clock>
    </main>,
  );
}
