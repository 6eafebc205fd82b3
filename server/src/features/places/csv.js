import Papa from 'papaparse';
import { MAX_LENGTH } from '#rules/limits.js';
import { REQUIRED, degrees, text } from '#rules/schemas/fields.js';
import { parse } from '#rules/schemas/parse.js';
import { fold } from '#rules/text.js';
import { object } from 'yup';
import { SetupError } from '../../config.js';

const HEADINGS = {
  province: ['province', 'state'],
  district: ['district'],
  city: ['city', 'town', 'municipality'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
};
const COLUMNS = Object.keys(HEADINGS);
const DELIMITERS = [',', ';', '\t', '|'];

const name = () => text(MAX_LENGTH.location).required(REQUIRED);
const rowSchema = object({
  province: name(),
  district: name(),
  city: name(),
  lat: degrees(90),
  lng: degrees(180),
});

/** Where each column is in this row, if it is the header. */
function columnsIn(cells) {
  const indexes = COLUMNS.map((column) =>
    cells.findIndex((cell) => HEADINGS[column].includes(fold(cell))),
  );
  return indexes.includes(-1) ? null : indexes;
}

/** The header may stand below a title, and is what shows which delimiter the file uses. */
function findTable(content) {
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse(content.replace(/\r\n?/g, '\n'), {
      delimiter,
      newline: '\n',
    });
    const headerAt = data.findIndex(columnsIn);
    if (headerAt < 0) continue;
    if (errors.length > 0) throw new SetupError(`Row ${errors[0].row + 1}: ${errors[0].message}.`);
    return { data, headerAt };
  }
  throw new SetupError(`No row has the headings ${COLUMNS.join(', ')}.`);
}

function readRow(cells, header, number, describe) {
  const fault = (why) => new SetupError(`Row ${number}: ${why}`);
  // An unquoted comma in a name or a number pushes the rest of the row to the right.
  const width = header.findLastIndex((cell) => cell.trim()) + 1;
  if (cells.slice(width).some((cell) => cell.trim()))
    throw fault('it has more cells than there are headings.');

  const indexes = columnsIn(header);
  const typed = Object.fromEntries(
    COLUMNS.map((column, at) => [column, (cells[indexes[at]] ?? '').replace(/\s+/g, ' ')]),
  );
  const { value, problems } = parse(rowSchema, typed);
  for (const [column, problem] of Object.entries(problems ?? {})) {
    throw fault(`${column} is "${typed[column]}". ${describe(problem)}.`);
  }
  if ((value.lat === undefined) !== (value.lng === undefined))
    throw fault('give both lat and lng, or neither.');
  return { ...value, lat: value.lat ?? null, lng: value.lng ?? null, number };
}

/** The rows of a place list, each with its `number` as a spreadsheet shows it. Stops at a bad one. */
export function readPlaceRows(content, describe) {
  const { data, headerAt } = findTable(content);
  const rows = data.flatMap((cells, index) => {
    const isData = index > headerAt && cells.some((cell) => cell.trim()) && !columnsIn(cells);
    return isData ? [readRow(cells, data[headerAt], index + 1, describe)] : [];
  });
  if (rows.length === 0) throw new SetupError('The file has headings and no places.');
  return rows;
}
