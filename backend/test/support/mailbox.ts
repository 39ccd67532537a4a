import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const unquote = (body) =>
  decodeURIComponent(
    body
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=([0-9A-F]{2})/g, '%$1'),
  );

/** A real SMTP server on loopback. It can be stopped and started again on the same port. */
export async function openMailbox() {
  let server;
  let port = 0;
  const mailbox = {
    mails: [],
    /** Addresses that it refuses for good. */
    unknown: new Set(),
    to: (address) => mailbox.mails.filter(({ to }) => to.includes(address)),
    async start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: ({ address }, _session, done) =>
          done(mailbox.unknown.has(address) ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null),
        async onData(stream, { envelope }, done) {
          const [head, ...rest] = (await text(stream)).split('\r\n\r\n');
          const body = rest.join('\r\n\r\n');
          const to = envelope.rcptTo.map(({ address }) => address);
          mailbox.mails.push({ to, head, text: head.includes('quoted-printable') ? unquote(body) : body });
          done();
        },
      });
      await once(server.listen(port, '127.0.0.1'), 'listening');
      port = server.server.address().port;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  await mailbox.start();
  return Object.assign(mailbox, {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Guestbook <stay@example.com>' },
  });
}
