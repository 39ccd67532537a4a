import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, placeBeforeFolding } from '../src/search/fold';
import { search } from '../src/search/search';
import { topicsOf } from '../src/search/topics';

const page = (title, text = '', type = 'custom') => ({
  id: title,
  type,
  title,
  blocks: text.split('\n').map((line) => ({ type: 'paragraph', spans: [{ text: line }] })),
});

const book = (pages, rest) =>
  topicsOf({ property: { address: '' }, arrival: null, wifi: null, checkoutTasks: [], pages, ...rest });

const wifi = { wifiName: 'Pine:5G', wifiPassword: 'lake;house\\1' };
const arrival = {
  ...wifi,
  doorAccess: '0042#',
  parking: 'By the shed',
  thermostat: '',
  walkthrough: '',
  emergencyContacts: [{ name: 'Ranger', phone: '(555) 010-0199' }],
};
const cabin = book(
  [
    page('I just arrived', '', 'arrival'),
    page('Television', 'It joins the Wi-Fi by itself.'),
    page('Office', 'The wi fi is best here. The red chair folds.'),
    page('Stove', 'Open a window before you light the fire.\nThe dishwasher is beside it.'),
    page('Café Ørsted', 'Crème brûlée on Hauptstraße. 温泉は午後十時まで。 מפתח בדלת'),
    page('Before you leave', '', 'checkout_list'),
  ],
  { arrival, wifi, checkoutTasks: [{ id: '1', text: 'Take out the bins' }] },
);

const shown = (pieces) => pieces.map(({ text, found }) => (found ? `[${text}]` : text)).join('');
const plain = (pieces) => pieces.map(({ text }) => text).join('');
const titles = (query, topics = cabin) => search(topics, query).results.map(({ title }) => plain(title));
const passage = (query, topics = cabin) => shown(search(topics, query).results[0].passage);

test.each(['wifi', 'Wi-Fi', 'wi fi', ' WIFI ', 'wi‑fi', 'ｗｉｆｉ'])(
  '%j finds every spelling, the network first',
  (query) => {
    expect(titles(query)).toEqual(['WiFi', 'Television', 'Office']);
    expect(titles(query, book([page('Stove', 'A window, a fire')]))).toEqual([]);
  },
);

test.each([
  ['creme brulee', '[Crème] [brûlée] on'],
  ['check out', 'Take out the bins'],
  ['HAUPTSTRASSE', '[Hauptstraße]'],
  ['午後', '温泉は[午後]十時'],
  ['מפתח', '[מפתח]'],
  ['washer', 'dish[washer]'],
  ['fire window', 'a [window] before you light the [fire]'],
  ['door code', '0042#'],
  ['wi fi password', '[Password]: lake;house\\1'],
  ['5550100199', '([555) 010-0199]'],
  ['bins', 'Take out the [bins]'],
])('%j shows the passage %j', (query, expected) => expect(passage(query)).toContain(expected));

test('every word must be there, and letters of neighboring words make no word', () => {
  expect(titles('orsted cafe')).toEqual(['Café Ørsted']);
  expect(titles('window sauna')).toEqual([]);
  expect(titles('there')).toEqual([]);
  expect(search(cabin, ' .* ( ')).toBeUndefined();
});

test('the network is found on the WiFi page when that is shown, and details that are hidden are not found', () => {
  const topics = book([page('Getting online', '', 'wifi')], { wifi, property: { address: '1 Shore Road' } });
  expect(titles('wifi', topics)).toEqual(['Getting online']);
  expect(passage('wifi', topics)).toBe('Network: Pine:5G · Password: lake;house\\1');
  expect(titles('shore', topics)).toEqual([]);
});

test('a question about checking out shows that line, though the title has the words too', () => {
  const hours = `Check in from 4 pm.\n${'The last miles are gravel. '.repeat(6)}\nCheck out by 11 am.`;
  const topics = book([page('Check-in and check-out', hours, 'checkin_checkout')]);
  for (const query of ['check out', 'checkout time']) expect(passage(query, topics)).toMatch(/out\] by 11 am/);
});

test('a match deep in a long page shows the words around it, and a long list is cut with its total', () => {
  const filler = 'Déjà vu again. '.repeat(5000);
  expect(passage('kayak', book([page('Lake', `${filler}The kayak is unlocked. ${filler}`)]))).toMatch(
    /^…(Déjà|vu|again).{20,60} The \[kayak\] is unlocked\..{40,90}(Déjà|vu|again\.)…$/,
  );
  const { results, total } = search(book(Array.from({ length: 50 }, (_, n) => page(`Trail ${n}`))), 'trail');
  expect([results.length, total]).toEqual([30, 50]);
});

const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }), fc.string());

test('a place in folded text is traced back to where it came from', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      expect(placeBeforeFolding(`${before}x${after}`, fold(before).length)).toBe(before.length);
    }),
    { seed: 3 },
  );
});

test('a word is found and marked among any other text, and no character is cut in two', () => {
  const around = fc.array(anyText, { maxLength: 20 }).map((texts) => texts.join(''));
  fc.assert(
    fc.property(around, around, anyText, (before, after, query) => {
      const topics = book([page('Notes', `${before} Zéphyr ${after}`)]);
      expect(passage('zephyr', topics)).toContain('[Zéphyr]');
      expect(passage('zephyr', topics).isWellFormed()).toBe(true);
      for (const { title } of search(topics, query)?.results ?? []) expect(plain(title)).toBe('Notes');
    }),
    { seed: 3 },
  );
});
