/** Returns the markup of a post's body. A line that is already markup stays as it is. */
export const renderBody = (lines) =>
  lines
    .map((line) => (line.startsWith('<') ? line : `<p><span>${line.slice(0, 9)}</span><b>${line.slice(9)}</b></p>`))
    .join('\n');

/** Returns a table. A cell is its text, or `[text, attributes]`. */
export function renderTable(rows) {
  const renderCell = (cell) => (Array.isArray(cell) ? `<td ${cell[1]}>${cell[0]}</td>` : `<td>${cell}</td>`);
  return `<table>${rows.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`).join('')}</table>`;
}
