import Papa from 'papaparse';
import type { SampleListener } from '../inertial/sample';
import { COLUMNS } from './recording';

/** A file that is not a usable recording. The message is for the user. */
export class RecordingError extends Error {}

export type Row = Parameters<SampleListener>;

/** Where the columns are, and on which line the samples start. */
export interface Layout {
  delimiter: string;
  width: number;
  positions: number[];
  headerLine: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED_FOR_HEADER = 20;
const NUMBER = /^([+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?|nan)$/i;

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

export function findLayout(text: string): Layout {
  let fewestMissing: readonly string[] = COLUMNS;
  for (const delimiter of DELIMITERS) {
    const lines = Papa.parse<string[]>(text, { delimiter, preview: LINES_SEARCHED_FOR_HEADER }).data;
    for (const [index, cells] of lines.entries()) {
      const names = cells.map((cell) => cell.trim().toLowerCase());
      const missing = COLUMNS.filter((name) => !names.includes(name));
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;
      const repeated = COLUMNS.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
      if (repeated) throw new RecordingError(`Line ${index + 1}: two columns are named ${repeated}.`);
      const positions = COLUMNS.map((name) => names.indexOf(name));
      return { delimiter, width: names.length, positions, headerLine: index + 1 };
    }
  }
  throw new RecordingError(
    fewestMissing.length < COLUMNS.length
      ? `The header has no column named ${fewestMissing.join(' or ')}. It needs ${COLUMNS.join(',')}.`
      : `No header was found. A recording is UTF-8 text that starts with the line ${COLUMNS.join(',')}.`,
  );
}

/** A cell's number, or null when it holds something else. A comma can only be a decimal mark here. */
export function numberIn(cell: string, { delimiter }: Layout): number | null {
  const text = (delimiter === ',' ? cell : cell.replace(',', '.')).trim();
  return NUMBER.test(text) ? Number(text) : null;
}

function toRow(cells: string[], layout: Layout, line: number): Row {
  if (cells.length < layout.width || !isBlank(cells.slice(layout.width))) {
    throw new RecordingError(`Line ${line} has ${cells.length} values, but the header has ${layout.width}.`);
  }
  return layout.positions.map((position, column) => {
    const value = numberIn(cells[position], layout);
    if (value !== null) return value;
    const found = cells[position].trim().slice(0, 30);
    throw new RecordingError(
      `Line ${line}: ${COLUMNS[column]} is ${found ? `"${found}"` : 'empty'}, not a number such as -0.25.`,
    );
  }) as Row;
}

/** Calls `onRow` for each sample in the first `lines` lines, or in all of them. */
export function forEachRow(
  text: string,
  layout: Layout,
  onRow: (row: Row, line: number) => void,
  lines = Infinity,
): void {
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: layout.delimiter,
    step: ({ data: cells }, parser) => {
      line += 1;
      if (line > lines) parser.abort();
      else if (line > layout.headerLine && !isBlank(cells)) onRow(toRow(cells, layout, line), line);
    },
  });
}
