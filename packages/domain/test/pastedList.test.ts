import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPastedList } from '../src/pastedList';

const clean = [
  { section: 'Kitchen', text: 'Wipe the counters' },
  { section: 'Kitchen', text: 'Empty the fridge' },
  { section: 'Bathroom', text: 'Fresh towels' },
];

describe('a pasted list', () => {
  test.each(
    Object.entries({
      plain: 'Kitchen:\nWipe the counters\nEmpty the fridge\nBathroom:\nFresh towels',
      'mixed markers, CRLF and blank lines':
        '\uFEFFKitchen:\r\n\r\n- Wipe the counters\r\n☐ Empty the fridge \r\n\r\nBathroom :\r\n1. [ ] Fresh\u00A0towels\r\n',
      markdown:
        '# Turnover\n## Kitchen\n- [ ] Wipe the counters\n- [x] Empty the fridge\n---\n**Bathroom**\n* Fresh towels',
      'a Word list': 'Kitchen\r\n\uF0B7\tWipe the counters\r\no\tEmpty the fridge\r\nBathroom\r\n•\tFresh towels',
      'nested bullets': '1. Kitchen\n   a) Wipe the counters\n   b) Empty the fridge\n2. Bathroom\n   a) Fresh towels',
      'rooms in capitals': 'KITCHEN\nWipe the counters\nEmpty the fridge\nBATHROOM\nFresh towels',
      'one room with a colon and one without':
        'Kitchen:\n- Wipe the counters\n- Empty the fridge\n\nBathroom\n• Fresh towels',
      'two spreadsheet columns':
        'Room\tTask\nKitchen\tWipe the counters\n\tEmpty the fridge\n\t\nBathroom\tFresh towels\t',
      'columns in another order, with numbers, boxes and a quoted cell':
        '#\t Task \tDone\tRoom\n1\t"Wipe the\ncounters"\tTRUE\tKitchen\n2\tEmpty the fridge\tFALSE\t\n3\tFresh towels\t\tBathroom',
      'a CSV file': 'Room,Task\r\nKitchen,Wipe the counters\r\n,Empty the fridge\r\nBathroom,Fresh towels\r\n',
      'a quoted CSV file with semicolons, task first':
        '"Task";"Room"\n"Wipe the\ncounters";"Kitchen"\n"Empty the fridge";"Kitchen"\n"Fresh towels";"Bathroom"',
      'CSV with no column titles': 'Kitchen,Wipe the counters\n,Empty the fridge\nBathroom,Fresh towels',
      'rooms and tasks typed with commas':
        'Kitchen, Wipe the counters\nKitchen, Empty the fridge\nBathroom, Fresh towels',
      'tabs with no column titles': 'Kitchen\tWipe the counters\nKitchen\tEmpty the fridge\nBathroom\tFresh towels',
      'a code fence': '```text\nKitchen:\nWipe the counters\nEmpty the fridge\nBathroom:\nFresh towels\n```',
      'spreadsheet tick boxes':
        'Kitchen:\nFALSE\tWipe the counters\nTRUE\tEmpty the fridge\nBathroom:\nFALSE\tFresh towels',
    }),
  )('reads %s as the clean list', (_form, pasted) => {
    const read = readPastedList(pasted).map(({ section, text }) => ({ section: section.toLowerCase(), text }));
    expect(read).toEqual(clean.map(({ section, text }) => ({ section: section.toLowerCase(), text })));
  });

  test.each([
    '2 towels on each bed',
    '1.5 cups of bleach',
    '-18 is right for the freezer',
    'Thermostat: set to 68',
    '2 - 3 logs by the stove',
    'A/C filter',
    '<script>alert(1)</script>',
    '冷蔵庫を空にする',
  ])('keeps %s whole', (text) => {
    expect(readPastedList(`Porch:\n${text}\n• ${text}`)).toEqual([
      { section: 'Porch', text },
      { section: 'Porch', text },
    ]);
  });

  test("keeps a spreadsheet's remarks with their task", () => {
    expect(readPastedList('Room\tTask\tRemarks\nPorch\tSweep\t\n\tMop\tTwice')).toEqual([
      { section: 'Porch', text: 'Sweep' },
      { section: 'Porch', text: 'Mop, Twice' },
    ]);
  });

  test("keeps the commas and quotes in a CSV file's task", () => {
    expect(readPastedList('Room,Task\nPorch,"Sweep, then mop the 12"" step"\nPorch,Dust, wipe')).toEqual([
      { section: 'Porch', text: 'Sweep, then mop the 12" step' },
      { section: 'Porch', text: 'Dust, wipe' },
    ]);
  });

  test.each([
    ['Sweep, then mop'],
    ['Sweep, then mop', 'Restock soap, shampoo; check towels'],
    ['Dust, wipe', 'Dust, polish', 'Lock up'],
    ['Leave 1,5 liters', 'Count 1,000 beans'],
  ])('takes the commas in %s for punctuation', (...lines) => {
    expect(readPastedList(lines.join('\n'))).toEqual(lines.map((text) => ({ section: '', text })));
  });

  test('with no headings has no rooms', () => {
    expect(readPastedList('Mop\nDust')).toEqual([
      { section: '', text: 'Mop' },
      { section: '', text: 'Dust' },
    ]);
    expect(readPastedList(' \n-\n[ ]\n')).toEqual([]);
  });

  test('gives the same rooms and tasks however it is decorated', () => {
    const word = fc.constantFrom('Wipe', 'sink', 'café', '冷蔵庫', 'مطبخ', '3', 'TV', '(top)', '🧺', 'and/or');
    const words = fc.array(word, { minLength: 1, maxLength: 4 }).map((list) => `Do ${list.join(' ')}`);
    const marker = fc.constantFrom('', '-', '- ', '• ', '•\t', '* ', '1. ', '12) ', '[ ] ', '[]', '☐ ', '- [x] ', '– ');
    const padding = fc.constantFrom('', ' ', '  ', '\t', '\u00A0');
    const ending = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ' \r\n \r\n');
    const line = fc.record({ words, marker, padding, ending });
    const rooms = fc.array(fc.record({ heading: line, tasks: fc.array(line, { minLength: 1, maxLength: 5 }) }));
    const typed = (each, colon = '') => each.padding + each.marker + each.words + colon + each.ending;

    const readsAsRoom = (task, before) => !task.marker && /\n.*\r?\n/.test(before.ending);

    fc.assert(
      fc.property(rooms, (list) => {
        fc.pre(
          !list.some(({ heading, tasks }) => tasks.some((task, at) => readsAsRoom(task, tasks[at - 1] ?? heading))),
        );
        const pasted = list.map(
          ({ heading, tasks }) => typed(heading, ':') + tasks.map((task) => typed(task)).join(''),
        );
        expect(readPastedList(pasted.join(''))).toEqual(
          list.flatMap(({ heading, tasks }) => tasks.map((task) => ({ section: heading.words, text: task.words }))),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
