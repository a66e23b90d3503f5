import { normalizePhoneNumber } from '@alcove/protocol';
import { CsvError, parse } from 'csv-parse/sync';
import { SetupError } from '../setup-error';

const DELIMITERS = [',', ';', '\t'];
const MAX_ROWS_BEFORE_HEADER = 20;
const PHONE_HEADER = /phone|mobile/i;
/** Tells a column of numbers from "Phone type" or "Phone extension". */
const AT_LEAST_SEVEN_DIGITS = /(?:\p{Nd}\P{Nd}*){7}/u;
/** A second number would otherwise be dropped as an extension. */
const SECOND_NUMBER = /\d\s*[,;](?:\D*\d){7}/;
/** What a spreadsheet appends when it treats a phone number as a decimal number. */
const ZERO_FRACTION = /(?<=^\+?\d{7,})[.,]0{1,2}$/;

export interface StaffList {
  /** Distinct E.164 numbers, in the file's order. */
  phones: string[];
  linesWithoutNumber: number[];
}

interface Row {
  line: number;
  cells: string[];
}

/** The result of reading the file with one delimiter and one row as its header. */
interface Reading extends StaffList {
  header: Row;
  problems: string[];
}

function countFilledCells(row: Row): number {
  return row.cells.filter(Boolean).length;
}

// csv-parse's own line numbers count a CRLF inside a quoted cell twice.
function addLineNumbers(records: string[][]): Row[] {
  let nextLine = 1;
  return records.map((cells) => {
    const line = nextLine;
    nextLine += cells.join().split('\n').length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
}

function parseRows(content: Buffer, delimiter: string): Row[] | CsvError {
  try {
    const records = parse(content, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    });
    return addLineNumbers(records).filter((row) => countFilledCells(row) > 0);
  } catch (error) {
    if (error instanceof CsvError) return error;
    throw error;
  }
}

function findPhoneColumns({ cells }: Row): number[] {
  // A heading that still holds a delimiter was split with the wrong one.
  const otherDelimiter = cells.length === 1 ? /[,;\t]/ : /[;\t]/;
  return cells.flatMap((cell, index) =>
    PHONE_HEADER.test(cell) && !otherDelimiter.test(cell) ? index : [],
  );
}

function selectNumberColumns(header: Row, rows: Row[]): number[] {
  const phoneColumns = findPhoneColumns(header);
  const numberColumns = phoneColumns.filter((column) =>
    rows.some(({ cells }) => AT_LEAST_SEVEN_DIGITS.test(cells[column] ?? '')),
  );
  return numberColumns.length > 0 ? numberColumns : phoneColumns;
}

function parseCell(cell: string, country: string | undefined): string | null {
  if (SECOND_NUMBER.test(cell)) return null;
  return normalizePhoneNumber(cell.replace(ZERO_FRACTION, ''), country);
}

function readBelowHeader(header: Row, allRows: Row[], country: string | undefined): Reading {
  // An export of several pages repeats its header.
  const rows = allRows.filter(
    (row) => row.line > header.line && row.cells.join() !== header.cells.join(),
  );
  const columns = selectNumberColumns(header, rows);
  const reading: Reading = { header, phones: [], linesWithoutNumber: [], problems: [] };
  for (const { line, cells } of rows) {
    const numberCells = cells.filter((cell, column) => cell !== '' && columns.includes(column));
    if (numberCells.length === 0) reading.linesWithoutNumber.push(line);
    for (const cell of numberCells) {
      const phone = parseCell(cell, country);
      if (phone) reading.phones.push(phone);
      else reading.problems.push(`Line ${line}: ${JSON.stringify(cell)} is not a phone number.`);
    }
  }
  return reading;
}

/** Sorts the likeliest reading first. A title such as "Phone list" also looks like a header. */
function compareReadings(first: Reading, second: Reading): number {
  const [firstWidth, secondWidth] = [
    countFilledCells(first.header),
    countFilledCells(second.header),
  ];
  // In a file of one column, only its position tells the header from a title above it.
  const lineOrder = firstWidth === 1 ? second.header.line - first.header.line : 0;
  return second.phones.length - first.phones.length || secondWidth - firstWidth || lineOrder;
}

/**
 * Reads every column whose heading contains "phone" or "mobile". Throws a `SetupError` that names
 * each line with an unreadable number. `country` applies to numbers without a calling code.
 */
export function parseStaffList(content: Buffer, country?: string): StaffList {
  const parsings = DELIMITERS.map((delimiter) => parseRows(content, delimiter));
  const readings = parsings.flatMap((rows) =>
    rows instanceof CsvError
      ? []
      : rows
          .slice(0, MAX_ROWS_BEFORE_HEADER + 1)
          .filter((row) => findPhoneColumns(row).length > 0)
          .map((header) => readBelowHeader(header, rows, country)),
  );
  const [reading] = readings.sort(compareReadings);

  if (!reading) {
    throw new SetupError(
      parsings.find((result) => result instanceof CsvError)?.message ??
        'No column heading contains "phone" or "mobile". The file must be CSV with a header row.',
    );
  }
  if (reading.problems.length > 0) {
    const advice = 'Write one number in each cell, as text that starts with +, or pass --country.';
    throw new SetupError([...reading.problems, `Nothing was imported. ${advice}`].join('\n'));
  }
  if (reading.phones.length === 0) throw new SetupError('The file holds no phone numbers.');
  return { phones: [...new Set(reading.phones)], linesWithoutNumber: reading.linesWithoutNumber };
}
