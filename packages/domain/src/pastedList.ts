interface ListedTask {
  /** The room, or empty. */
  section: string;
  text: string;
}

interface Line {
  words: string;
  /** What stood before the words, with numbers and letters made alike: `-`, `1.`, `[]`, or nothing. */
  marker: string;
  indent: number;
  /** Written as a heading: `Kitchen:`, `# Kitchen` or `**Kitchen**`. */
  titled: boolean;
  /** The room, when a spreadsheet has it in the column before. */
  room?: string;
}

/** One bullet, box or number. Word's bullets are private-use characters, or the letter o and a tab. */
const MARKER =
  /^(?:[•◦▪▫■●○‣⁃·►▸➤→☐☑☒□▢❏◻⬜✓✔✅\uF000-\uF0FF]\uFE0F?|\[[\sxX✓]?\]|\(\s?\)|[-–—](?![\d-])|[*+>](?=\s)|\*(?=[^*]+$)|\(?\d{1,3}[.)](?!\d)|\d{1,3}(?=\t|\s[-–]\s\D)|\(?[a-z][.)](?=\s)|o(?=\t| {2})|(?:TRUE|FALSE)(?=\t))\s*/u;
const MOST_MARKERS = 4;
/** A rule, a code fence or nothing. */
const NO_WORDS = /^(?:[-–—_=*\s]*|```\w*)$/;

const tidy = (words: string) => words.replace(/\s+/g, ' ').trim();

const cellsOf = (row: string) => row.split('\t').map(tidy);
const columnsOf = (row: string) =>
  [/^(?:room|area|section)s?$/i, /^(?:task|item|job)s?$/i].map((title) =>
    cellsOf(row).findIndex((cell) => title.test(cell)),
  );

const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
/** Rows with no column titles are a table only from this many on. */
const FEWEST_UNTITLED_ROWS = 2;

/** The same text with tabs between its cells, and without the quotes that spreadsheets put around some. */
function withTabs(text: string, separator: string): string {
  const quotedOrSeparator = new RegExp(
    `(^|${separator}) *"([^"]*(?:""[^"]*)*)" *(?=${separator}|$)|${separator}`,
    'gm',
  );
  return text.replace(quotedOrSeparator, (_all, before?: string, cell?: string) =>
    cell === undefined ? '\t' : (before && '\t') + tidy(cell.replaceAll('""', '"')),
  );
}

/**
 * Commas and semicolons are also punctuation. They part columns only under column titles, or when every line has a room
 * before one: a room that comes again, or a separator with no space after it, as in an exported file.
 */
function isTable(rows: string[]): boolean {
  const filled = rows.filter((row) => row.trim());
  if (filled.some((row) => !columnsOf(row).includes(-1))) return true;
  const rooms = filled.map((row) => row.slice(0, Math.max(0, row.indexOf('\t')))).filter(Boolean);
  if (filled.length < FEWEST_UNTITLED_ROWS || filled.some((row) => !row.includes('\t') || MARKER.test(row)))
    return false;
  return filled.every((row) => /^[^\t]*\t[^\s\d]/.test(row)) || new Set(rooms).size < rooms.length;
}

/** The lines of the text, with a tab between the cells of a spreadsheet or a CSV file. */
function linesOf(text: string): string[] {
  const split = (separator: string) => withTabs(text, separator).split(LINE_BREAK);
  if (text.includes('\t')) return split('\t');
  return [';', ','].map(split).find(isTable) ?? text.split(LINE_BREAK);
}

/** Under a row of column titles, each line is put in the order room, then task with its remarks. */
function rowsOf(text: string): string[] {
  let [room, task] = [-1, -1];
  return linesOf(text).map((row) => {
    const [roomTitle = -1, taskTitle = -1] = columnsOf(row);
    if (roomTitle >= 0 && taskTitle >= 0) {
      [room, task] = [roomTitle, taskTitle];
      return '';
    }
    if (room < 0 || !row.includes('\t')) return row;
    const cells = cellsOf(row);
    const isBoxOrNumber = (cell: string, at: number) =>
      /^(?:TRUE|FALSE)$/.test(cell) || (at === 0 && /^\d+$/.test(cell));
    const remarks = cells.filter((cell, at) => at !== room && at !== task && !isBoxOrNumber(cell, at));
    return `${cells[room] ?? ''}\t${[cells[task], ...remarks].filter(Boolean).join(', ')}`;
  });
}

function readLine(raw: string): Line {
  let rest = raw.trim();
  const indent = raw.slice(0, raw.length - raw.trimStart().length).replaceAll('\t', '    ').length;
  let marker = '';
  for (let count = 0; count < MOST_MARKERS; count++) {
    const found = MARKER.exec(rest)?.[0];
    if (!found) break;
    marker ||= found
      .trim()
      .replace(/\d+/, '1')
      .replace(/[a-z](?=[.)])/, 'a')
      .replace(/\[.?\]|[☐☑☒✓✔✅]\uFE0F?/u, '[]');
    rest = rest.slice(found.length);
  }

  const [first = '', ...others] = rest.split('\t').map(tidy).filter(Boolean);
  if (others.length > 0)
    return { words: others.join(', '), marker, indent, titled: false, room: first.replace(/:$/, '') };

  const hashed = /^#{1,6} (.+)$/.exec(first)?.[1];
  const bold = /^\*\*([^*]+)\*\*(:?)$/.exec(hashed ?? first);
  const words = bold ? `${bold[1]}${bold[2]}` : (hashed ?? first);
  const titled = Boolean(hashed) || (Boolean(bold) && !marker) || /[:：]$/.test(words);
  return { words: words.replace(/ ?[:：]$/, ''), marker, indent, titled };
}

const shouts = (words: string) => words === words.toUpperCase() && words !== words.toLowerCase();

/**
 * The rooms and tasks in a list pasted from notes, a document or a spreadsheet. A line is a room when it is written as a
 * heading or has tasks set under it; a line that could be either stays a task, so that no words are lost.
 */
export function readPastedList(pasted: string): ListedTask[] {
  const lines = rowsOf(pasted.replace(/[\uFEFF\u200B]/g, ''))
    .map((row, index, rows) => ({ ...readLine(row), afterGap: !rows[index - 1]?.trim() }))
    .filter(({ words }) => !NO_WORDS.test(words));

  // Without any written heading, the layout tells rooms from tasks.
  const byLayout = !lines.some((line) => line.titled || line.room);
  const standsOver = (line: Line, next: Line) =>
    (!line.marker && Boolean(next.marker)) ||
    (next.indent > line.indent + 1 && Boolean(next.marker) === Boolean(line.marker)) ||
    (!line.marker && shouts(line.words) && !shouts(next.words));

  // Beside written headings, a bare line is one too only if all of them open a paragraph of marked tasks.
  const isBare = (line: Line) => !line.marker && !line.titled && !line.room;
  const bareAreRooms = lines.every(
    (line, index) => !isBare(line) || (line.afterGap && lines[index - 1]?.marker !== '' && lines[index + 1]?.marker),
  );

  const tasks: ListedTask[] = [];
  let section = '';
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    if (next && (line.titled || (bareAreRooms && isBare(line)) || (byLayout && standsOver(line, next))))
      section = line.words;
    else tasks.push({ section: (section = line.room ?? section), text: line.words });
  });
  return tasks;
}
