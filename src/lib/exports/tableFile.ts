import Papa from 'papaparse';

export type TableRows = (string | number)[][];

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a formula with a line break in it, and full-width signs. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** The text of a .csv file in which no cell is a formula. Reach it by `import()`. */
export function tableFile(rows: TableRows): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA });
}
