/** Returns `rows`, arrays of cells with the header first, as text in aligned columns. */
export function formatTable(rows) {
  const textRows = rows.map((row) => row.map((cell) => String(cell ?? '')));
  const widths = textRows[0].map((_, index) => Math.max(...textRows.map((row) => row[index].length)));
  const formatRow = (row) => row.map((cell, index) => cell.padEnd(widths[index])).join('  ');
  return textRows.map((row) => `  ${formatRow(row)}`.trimEnd()).join('\n');
}
