import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { richTextHtml } from '../src/richText/html';
import { linkFromTyped } from '../src/richText/marks';
import { parseRichText } from '../src/richText/parse';

const cleaned = (html) => richTextHtml(parseRichText(html));

test("the editor's own formatting is kept", () => {
  const html =
    '<h2>Stove</h2><p>Open <strong>the <em>left</em></strong> vent.<br>Call <a href="tel:911">us</a> &amp; wait.</p>' +
    '<ol start="3"><li><p>Paper</p><ul><li><p>Dry</p></li></ul></li><li><p>Logs</p></li></ol>';
  expect(parseRichText(html)).toEqual([
    { type: 'heading', level: 2, spans: [{ text: 'Stove' }] },
    {
      type: 'paragraph',
      spans: [
        { text: 'Open ' },
        { text: 'the ', bold: true },
        { text: 'left', bold: true, italic: true },
        { text: ' vent.\nCall ' },
        { text: 'us', href: 'tel:911' },
        { text: ' & wait.' },
      ],
    },
    { type: 'item', depth: 0, number: 3, spans: [{ text: 'Paper' }] },
    { type: 'item', depth: 1, spans: [{ text: 'Dry' }] },
    { type: 'item', depth: 0, number: 4, spans: [{ text: 'Logs' }] },
  ]);
});

test.each([
  ['<p onclick="x()">Hi<script>alert(1)</script><style>p{}</style></p>', '<p>Hi</p>'],
  ['<a href=" jav&#x09;ascript:alert(1)">Map</a> <a href="data:text/html,x">here</a>', '<p>Map here</p>'],
  ['See <img src="https://example.com/a.png" onerror="x()"><iframe src="//example.com"></iframe>it', '<p>See it</p>'],
  ['<svg onload=x()>Quiet hours', '<p>Quiet hours</p>'],
  ['&lt;script&gt; and 1 < 2', '<p>&lt;script&gt; and 1 &lt; 2</p>'],
  [
    `<a href='https://example.com/?a="b"&c'>Go</a>`,
    '<p><a href="https://example.com/?a=&quot;b&quot;&amp;c">Go</a></p>',
  ],
  [
    '<table><tr><td>Monday</td><td>Glass</td></tr><tr><td>Friday</td></tr></table>',
    '<p>Monday<br>Glass</p><p>Friday</p>',
  ],
  ['<pre>one\ntwo</pre><p>&nbsp;</p><p><br></p>', '<p>one<br>two</p>'],
])('%s keeps only its words', (html, expected) => expect(cleaned(html)).toBe(expected));

describe('pasted text', () => {
  test('from Google Docs is bold only where it was', () => {
    const span = (weight, text) =>
      `<span style="font-size:11pt;font-weight:${weight};font-style:normal">${text}</span>`;
    const item = (text) => `<li dir="ltr"><p dir="ltr" role="presentation">${span(400, text)}</p></li>`;
    const html = `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1"><p>${span(400, 'Quiet after ')}${span(700, '10 pm')}</p><br><ul>${item('No pets')}<ul>${item('Nor fish')}</ul>${item('No fires')}</ul></b>`;
    expect(cleaned(html)).toBe(
      '<p>Quiet after <strong>10 pm</strong></p><ul><li>No pets<ul><li>Nor fish</li></ul></li><li>No fires</li></ul>',
    );
  });

  test('from Word turns its typed bullets and numbers into lists', () => {
    const item = (level, marker, text) =>
      `<p class=MsoListParagraph style='text-indent:-.25in;mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='font-family:Symbol'><span\r\nstyle='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times"'>&nbsp;&nbsp;\r\n</span></span></span><![endif]>${text}<o:p></o:p></p>\r\n`;
    const head = '<head><title>Rules</title><!--[if gte mso 9]><xml><w:View>Normal</w:View></xml><![endif]--></head>';
    const body = [
      item(1, '·', 'Wash\r\nup'),
      item(2, 'o', 'Pans too'),
      '<p class=MsoNormal>Then:<o:p>&nbsp;</o:p></p>',
      item(1, '1.', 'Lock'),
      item(2, 'a.', 'Front'),
      item(2, 'b.', 'Back'),
      item(1, '2.', 'Leave'),
    ];
    expect(cleaned(`<html>${head}<body>${body.join('')}</body></html>`)).toBe(
      '<ul><li>Wash up<ul><li>Pans too</li></ul></li></ul><p>Then:</p>' +
        '<ol><li>Lock<ol><li>Front</li><li>Back</li></ol></li><li>Leave</li></ol>',
    );
  });
});

test('deep lists are flattened; deeper nesting, or a link that would multiply, is refused', () => {
  expect(parseRichText('<ul><li>x'.repeat(6)).map(({ depth }) => depth)).toEqual([0, 1, 2, 3, 3, 3]);
  expect(() => parseRichText('<b>'.repeat(60_000))).toThrow('nested too deeply');
  const link = `<a href="https://example.com/${'a'.repeat(1900)}">`;
  expect(() => parseRichText(link + '<p>x'.repeat(40_000))).toThrow('too much formatting');
});

test.each([
  ['example.com/ferry', 'https://example.com/ferry'],
  [' ana@example.com ', 'mailto:ana@example.com'],
  ['+1 (555) 010-0199', 'tel:+15550100199'],
  ['http://example.com', 'http://example.com'],
  ['javascript:alert(1)', undefined],
  ['the ferry', undefined],
])('the link typed as %s', (typed, href) => expect(linkFromTyped(typed)).toBe(href));

describe('any soup of tags', () => {
  const names = 'p div b i u s a ul ol li h1 h4 blockquote pre br td tr span img svg iframe'.split(' ');
  const attributes = ['', ' onerror="x()"', ' href="javascript:x()"', ` href='https://e.com/"<'`, ' start=7'];
  const styles = ['', ' style="font-weight:400"', ' style="mso-list:l0 level2"'];
  const tag = fc.oneof(
    fc
      .tuple(...[names, attributes, styles].map((list) => fc.constantFrom(...list)))
      .map((parts) => `<${parts.join('')}>`),
    fc.constantFrom(...names).map((name) => `</${name}>`),
  );
  const word = fc.constantFrom('oar', 'é', '🛶', '湖', ' ', '\n', '"');
  const junk = fc.constantFrom(
    '<',
    '>',
    '&',
    '&lt;',
    '<!--',
    '-->',
    '<script>',
    '</script>',
    '\0',
    '<a href="',
    '&#13;',
  );
  const soup = (...kinds) => fc.array(fc.oneof(...kinds), { maxLength: 60, size: 'max' });
  const runs = { seed: 7, numRuns: 1500 };

  test('gives only our own tags, and the same again when saved twice', () => {
    const ours = /<\/?(p|h2|h3|ul|ol|li|blockquote|strong|em|u|s|br|a)>|<ol start="\d+">|<a href="https:[^"<>]*">/g;
    fc.assert(
      fc.property(soup(tag, tag, word, word, junk), (parts) => {
        const blocks = parseRichText(parts.join(''));
        const html = richTextHtml(blocks);
        expect(html.replace(ours, '')).not.toMatch(/[<>\0]/);
        expect(parseRichText(html)).toEqual(blocks);
      }),
      runs,
    );
  });

  test('loses no word', () => {
    const letters = (text) => text.replace(/<[^>]*>|\s/g, '');
    fc.assert(
      fc.property(soup(tag, word), (parts) => {
        const text = parseRichText(parts.join('')).flatMap(({ spans }) => spans.map((span) => span.text));
        expect(letters(text.join(''))).toBe(letters(parts.join('')));
      }),
      runs,
    );
  });
});
