import type { ErrorBody } from '@guestbook/domain/contract/fields';

/** A refusal whose message is fit to show to the person who caused it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    const { fields } = this.details;
    return { error: { code: this.code, message: this.message, ...(fields && { fields }) } };
  }
}

export const badInput = (message: string, field?: string) =>
  new Refusal(400, 'bad_input', message, field ? { fields: { [field]: message } } : {});

export const overLimit = (message: string) => new Refusal(400, 'over_limit', message);

export const notSignedIn = () => new Refusal(401, 'session_ended', 'Your session has ended. Sign in again.');

export const notAllowed = (message = "You don't have permission to do this. Ask the host.") =>
  new Refusal(403, 'not_allowed', message);

/** The same answer for what does not exist and what is not the caller's to see. */
export const notFound = (thing: string) =>
  new Refusal(404, 'not_found', `This ${thing} no longer exists, or you no longer have access to it.`);

export const conflict = (code: string, message: string) => new Refusal(409, code, message);

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

export const unsupportedFile = (message: string) => new Refusal(415, 'unsupported_file', message);

export const tooManyTries = (message: string, retryAfterSeconds: number) =>
  new Refusal(429, 'too_many_tries', message, { retryAfterSeconds });

/** A problem that the operator can fix; the command prints its message as one line. */
export class OperatorError extends Error {}

export const fromNewerRelease = (what: string) =>
  new OperatorError(`This ${what} was written by a newer release of Guestbook. Upgrade, then try again.`);
