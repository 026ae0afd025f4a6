import {ensureString} from 'ensure-string';
import Papa from 'papaparse';
import {LIMITS} from '../records/limits.js';
import {guessMapping} from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 30;
const KNOWN_HEADER = 1000;
const SURE_HEADER = 4 * KNOWN_HEADER;
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];

/** A file that cannot be imported at all. Its message is for the user. */
export class CsvRefusal extends Error {}

export function refuseIfTooBig(byteCount) {
  if (byteCount > LIMITS.csvBytes) {
    throw new CsvRefusal(
      `This file is over ${LIMITS.csvBytes / 1024 ** 2} MB. Split it into smaller files.`,
    );
  }
}

function toText(bytes) {
  refuseIfTooBig(bytes.length);
  if (WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join())) {
    throw new CsvRefusal(
      'This is a spreadsheet workbook, not a CSV file. In your spreadsheet choose File, Save As (or Download), then CSV UTF-8.',
    );
  }
  const text = ensureString(bytes);
  if (text.includes('\0'))
    throw new CsvRefusal('This is not readable text. Save it as CSV UTF-8 and try again.');
  // On Hermes, splitting is several times faster than a regular expression.
  return text.split('\r\n').join('\n').split('\r').join('\n');
}

// `newline` is always given: papaparse's own guess takes quadratic time on Hermes.
const parse = (text, delimiter, options) =>
  Papa.parse(text, {delimiter, newline: '\n', ...options});

const isFilled = cell => cell.trim() !== '';

/** The line, and the delimiter, that give the most known headers; failing that the most cells. */
function findHeader(lines) {
  const declared = /^"?sep=(.)/i.exec(lines[0])?.[1];
  let best = {fit: 0};
  lines.forEach((line, at) => {
    if ((declared && at === 0) || best.fit >= SURE_HEADER) return;
    for (const delimiter of declared ? [declared] : DELIMITERS) {
      const [cells = []] = parse(line, delimiter).data;
      const known = Object.keys(guessMapping(cells)).length;
      const width = cells.filter(isFilled).length;
      const fit = (known > 1 || known === width ? known * KNOWN_HEADER : 0) + width;
      if (fit > best.fit) best = {fit, at, delimiter, headers: cells.map(cell => cell.trim())};
    }
  });
  if (!best.fit) throw new CsvRefusal('This file is empty.');
  return best;
}

function hasMoreLinesThan(count, text) {
  let at = -1;
  for (let lines = 0; lines < count; lines++) {
    at = text.indexOf('\n', at + 1);
    if (at < 0) return false;
  }
  return true;
}

function countBreaks(cells) {
  let breaks = 0;
  for (const cell of cells) if (cell.includes('\n')) breaks += cell.split('\n').length - 1;
  return breaks;
}

/** Whether a record that runs over lines was meant as several rows: its lines are whole rows. */
function holdsRows(cells, {delimiter, headers}) {
  const [first, ...rest] = cells
    .join(delimiter)
    .split('\n')
    .map(line => line.split(delimiter).length);
  const isWhole = width => width === headers.length;
  return (
    headers.length > 1 &&
    (isWhole(cells.length)
      ? first >= headers.length && rest.some(isWhole)
      : rest.some(width => width > 2))
  );
}

const strayQuote = line =>
  new CsvRefusal(
    `Line ${line} has a quote mark (") that is never closed, which would swallow the rows after it. Remove it, or double it ("") if it is an inch mark.`,
  );

/** A file's `{headers, rows}`. A row is `{line, cells}`; empty rows are left out. */
export function readTable(bytes) {
  const text = toText(bytes);
  const firstLines = text.split('\n', HEADER_WITHIN);
  const header = findHeader(firstLines.map(line => line.slice(0, 5000)));
  const bodyAt = firstLines
    .slice(0, header.at + 1)
    .reduce((length, line) => length + line.length + 1, 0);

  const body = text.slice(bodyAt);
  // A file far past the limit is not parsed whole. The margin is for a spreadsheet's empty rows.
  const {data, errors, meta} = parse(body, header.delimiter, {preview: LIMITS.csvRows * 3});
  const hasBreaks = hasMoreLinesThan(data.length, body);

  const rows = [];
  for (let at = 0, line = header.at + 2; at < data.length; at++) {
    const cells = data[at];
    const breaks = hasBreaks ? countBreaks(cells) : 0;
    if (errors[0]?.row === at || (breaks && holdsRows(cells, header))) throw strayQuote(line);
    if (cells.some(isFilled)) rows.push({line, cells});
    line += 1 + breaks;
  }
  if (meta.truncated || rows.length > LIMITS.csvRows) {
    throw new CsvRefusal(
      `This file has more than ${LIMITS.csvRows} rows. Split it into smaller files.`,
    );
  }
  if (!rows.length) throw new CsvRefusal('This file has a header but no rows under it.');
  return {headers: header.headers, rows};
}
