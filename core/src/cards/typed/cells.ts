import Papa from 'papaparse';

/** Reads what a spreadsheet puts on the clipboard. */
export function parseCells(copied: string): string[][] {
  const text = copied.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const format = { delimiter: '\t', newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(text, format);
  // Spreadsheets quote only a cell that holds a line break or a tab. Other quotes are someone's words.
  const isQuoted = errors.length === 0 && data.some(row => row.some(cell => /[\t\n]/.test(cell)));
  return isQuoted ? data : Papa.parse<string[]>(text, { ...format, fastMode: true }).data;
}
