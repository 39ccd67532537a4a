const names = { '0': 'zero', O: 'a capital o', '1': 'one', l: 'a small L', I: 'a capital i' };

/** Spells out what a reader could get wrong in a code or password. Digits alone need no help. */
export function lookAlikeNote(code: string): string | undefined {
  const mixed = /\p{L}/u.test(code);
  const notes = Object.entries(names).flatMap(([char, name]) =>
    mixed && code.includes(char) ? `${char} is ${name}` : [],
  );
  if (code.startsWith(' ')) notes.push('starts with a space');
  if (code.endsWith(' ')) notes.push('ends with a space');
  return notes.join(' · ') || undefined;
}

/** Door instructions split into plain words and the codes among them: words of three or more characters with a digit. */
export const splitAroundCodes = (text: string) =>
  text
    .split(/([A-Za-z0-9#*]+(?:-[A-Za-z0-9#*]+)*)/)
    .map((piece) => ({ piece, isCode: piece.length >= 3 && /\d/.test(piece) }));
