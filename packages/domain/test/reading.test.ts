import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lookAlikesIn, splitAroundCodes } from '../src/lookAlikes';
import { mapsLink } from '../src/maps';
import { dialLink } from '../src/phones';
import { wifiJoinCode } from '../src/wifiCode';

test.each([
  ['(555) 010-0199 ext. 12', 'tel:5550100199'],
  ['555.010.0199 x12', 'tel:5550100199'],
  ['+1 (555) 010–0199 (24 hours)', 'tel:+15550100199'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['Text 24h: 555 0100 / 555 0199', 'tel:5550100'],
  ['030/1234567', 'tel:0301234567'],
  ['911 or 112', 'tel:911'],
  ['１１９', 'tel:119'],
  ['٩٩٩', 'tel:999'],
  ['flat 2', undefined],
])('%s dials %s', (typed, link) => expect(dialLink(typed)).toBe(link));

test('the join code gives back any network name and password exactly', () => {
  const text = fc.string({ minLength: 1, unit: fc.constantFrom(...'\\;,:" aSPé🛶') });
  fc.assert(
    fc.property(text, text, (wifiName, wifiPassword) => {
      const fields = /^WIFI:T:WPA;S:((?:\\.|[^\\;])*);P:((?:\\.|[^\\;])*);;$/u.exec(
        wifiJoinCode({ wifiName, wifiPassword }),
      );
      expect(fields.slice(1).map((field) => field.replace(/\\(.)/gu, '$1'))).toEqual([wifiName, wifiPassword]);
    }),
    { seed: 5 },
  );
  expect(wifiJoinCode({ wifiName: 'Open', wifiPassword: '' })).toBe('WIFI:T:nopass;S:Open;;');
});

test('codes stand out from door instructions without their punctuation, and look-alikes are named', () => {
  const text = 'Gate 2, then *48O1l#. Box 12-34!';
  const pieces = splitAroundCodes(text);
  expect(pieces.map(({ piece }) => piece).join('')).toBe(text);
  expect(pieces.filter(({ isCode }) => isCode).map(({ piece }) => piece)).toEqual(['*48O1l#', '12-34']);
  expect(['0142#', 'still-water-1907', 'Ocean 10'].flatMap(lookAlikesIn)).toEqual([]);
  expect(lookAlikesIn('lake1-O').map(({ char }) => char)).toEqual(['1', 'O', 'l']);
  expect(lookAlikesIn('I0 ').map(({ name }) => name)).toEqual(['zero', 'capital i', 'ends with a space']);
});

test("a place goes to the device's own maps app, by its pin if it has one", () => {
  const place = { name: 'A & B', address: '1 Quay #2' };
  expect(mapsLink(place, 'android')).toBe('geo:0,0?q=1%20Quay%20%232');
  expect(mapsLink({ ...place, lat: 0, lng: -8.5 }, 'apple')).toBe('https://maps.apple.com/?ll=0,-8.5&q=A%20%26%20B');
  expect(mapsLink({ name: 'Cabin', address: '', lat: null, lng: null }, 'other')).toBeUndefined();
});
