import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CODE_ALPHABET, codeNotFoundMessage, isCode, normalizeCode } from '../src/codes';
import { exifMoment } from '../src/exif';
import { may, ownerAccess, permissionFlags } from '../src/permissions';

const code = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 });
const gap = fc.constantFrom('', ' ', '-', '\u2013', '\u00a0', '\u200b', '\t');

test('a code is the same in any case, spacing or link', () => {
  const wrapped = fc.constantFrom(
    (typed) => typed,
    (typed) => ` ${typed}\n`,
    (_typed, plain) => `Our guidebook: https://stay.example.com/g/${plain.toLowerCase()}?via=qr`,
    (_typed, plain) => `guestbook://join/${plain}/`,
  );
  fc.assert(
    fc.property(code, gap, fc.boolean(), wrapped, (plain, between, lower, wrap) => {
      const typed = plain.slice(0, 4) + between + plain.slice(4);
      expect(normalizeCode(wrap(lower ? typed.toLowerCase() : typed, plain))).toBe(plain);
    }),
    { seed: 1 },
  );
});

test('a look-alike character is never part of a code, and gets a hint', () => {
  expect(isCode('K7MPX4Q0')).toBe(false);
  expect(codeNotFoundMessage('K7MPX4Q0')).toMatch(/never hold 0, O, 1 or I/);
  expect(codeNotFoundMessage('K7MPX4QD')).toBe('Code not found');
});

test('turning a permission on never takes anything away, and none makes a member the owner', () => {
  const flags = fc.record(Object.fromEntries(permissionFlags.map((flag) => [flag, fc.boolean()])));
  const action = fc.constantFrom(
    'view',
    'runTurnovers',
    'manageTurnovers',
    'reportIssues',
    'viewMessages',
    'viewAccess',
  );
  fc.assert(
    fc.property(flags, fc.constantFrom(...permissionFlags), action, (held, added, what) => {
      const member = { ...held, isOwner: false };
      expect(may({ ...member, [added]: true }, what) || !may(member, what)).toBe(true);
      expect([may(member, 'own'), may(ownerAccess, what)]).toEqual([false, true]);
    }),
    { seed: 1 },
  );
});

test("a photo's time uses its own offset, and a blank clock is no time", () => {
  expect(exifMoment({ DateTimeOriginal: '2027:03:03 10:52:00', OffsetTimeOriginal: '+02:00' })).toBe(
    '2027-03-03T08:52:00.000Z',
  );
  expect(exifMoment({ DateTimeOriginal: '0000:00:00 00:00:00' })).toBeUndefined();
  expect(exifMoment({})).toBeUndefined();
});
