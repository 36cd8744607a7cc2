/** The source of one exported table, a row to a line so that a diff can be read. */
export function table(name: string, rowType: string, rows: unknown[]): string {
  const lines = rows.map((row) => `  ${JSON.stringify(row).replaceAll('"', "'")},\n`);
  return `export const ${name}: readonly ${rowType}[] = [\n${lines.join('')}];\n`;
}
