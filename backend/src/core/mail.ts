import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote can become markup. */
  text: string;
}

const TIMEOUT_MS = 10_000;

/** Sends through the operator's mail server, and rejects if that does not take it. */
export async function sendMail({ SMTP_URL, MAIL_FROM }: Settings, { to, subject, text }: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS };
  await createTransport({ url: SMTP_URL, ...timeouts }).sendMail({
    from: MAIL_FROM,
    to: { name: '', address: to },
    subject,
    text,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

/** Whether the mail server refused this recipient or message for good, as opposed to being down or set up wrongly. */
export function isUndeliverable(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return (command === 'RCPT TO' || command === 'DATA') && responseCode >= 500;
}
