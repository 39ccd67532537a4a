const names = { '0': 'zero', O: 'capital o', '1': 'one', l: 'small L', I: 'capital i' };

/** A plain number or a plain word reads as what it is. */
const isPlain = (run: string) => /^(\d+|\p{Lu}?\p{Ll}{2,})$/u.test(run);

/** What a reader could get wrong in a code or password. */
export function lookAlikesIn(code: string): { char?: string; name: string }[] {
  const doubtful = (code.match(/[\p{L}\d]+/gu) ?? []).filter((run) => !isPlain(run)).join('');
  return [
    ...Object.entries(names).flatMap(([char, name]) => (doubtful.includes(char) ? { char, name } : [])),
    ...(code.startsWith(' ') ? [{ name: 'starts with a space' }] : []),
    ...(code.endsWith(' ') ? [{ name: 'ends with a space' }] : []),
  ];
}

/** Door instructions split into plain words and the codes among them: words of three or more characters with a digit. */
export const splitAroundCodes = (text: string) =>
  text
    .split(/([A-Za-z0-9#*]+(?:-[A-Za-z0-9#*]+)*)/)
    .map((piece) => ({ piece, isCode: piece.length >= 3 && /\d/.test(piece) }));

export const codesAmong = (pieces: ReturnType<typeof splitAroundCodes>) =>
  pieces.flatMap(({ piece, isCode }) => (isCode ? piece : [])).join(' ');
