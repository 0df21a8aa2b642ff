import Papa from 'papaparse';

export interface DaylioRow {
  /** 1-based line numbers. They differ when a quoted cell contains line breaks. */
  firstLine: number;
  lastLine: number;
  /** Trimmed values by column name in snake case, such as `full_date`. */
  cells: Partial<Record<string, string>>;
  hasQuoteError: boolean;
  hasExtraCells: boolean;
}

interface TableLayout {
  delimiter: string;
  headerIndex: number;
  columnNames: string[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_INDEX = 50;

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function isHeader(names: readonly string[]): boolean {
  const hasDate = names.includes('full_date') || (names.includes('year') && names.includes('date'));
  return hasDate && names.includes('time') && names.includes('mood');
}

// Papa Parse infers a delimiter from cell counts, which a title above the header distorts.
function findLayout(csv: string): TableLayout | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(csv, {
      delimiter,
      preview: MAX_HEADER_ROW_INDEX + 1,
      // Fast mode splits the whole input into lines before it applies the preview limit.
      fastMode: false,
    });
    const rows = data.map((row) => row.map(normalizeColumnName));
    const columnNames = rows.find(isHeader);
    if (columnNames) return { delimiter, columnNames, headerIndex: rows.indexOf(columnNames) };
  }
  return null;
}

function hasContent(values: readonly string[]): boolean {
  return values.some((value) => value.trim() !== '');
}

/** Returns up to maxRowCount non-empty rows below the header, or null without a Daylio header. */
export function readDaylioRows(text: string, maxRowCount: number): DaylioRow[] | null {
  const csv = text.replace(/\r\n?/g, '\n');
  const layout = findLayout(csv);
  if (!layout) return null;

  const { delimiter, headerIndex, columnNames } = layout;
  const columnCount = columnNames.findLastIndex((name) => name !== '') + 1;
  const rows: DaylioRow[] = [];
  let rowIndex = -1;
  let lastLine = 0;
  Papa.parse<string[]>(csv, {
    delimiter,
    step: ({ data: values, errors }, parser) => {
      const firstLine = lastLine + 1;
      lastLine += values.join('').split('\n').length;
      rowIndex += 1;
      if (rowIndex <= headerIndex || !hasContent(values)) return;
      rows.push({
        firstLine,
        lastLine,
        cells: Object.fromEntries(columnNames.map((name, index) => [name, values[index]?.trim()])),
        hasQuoteError: errors.length > 0,
        hasExtraCells: hasContent(values.slice(columnCount)),
      });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
