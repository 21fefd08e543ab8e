/** Control characters can carry terminal escape sequences, and bidirectional controls can reorder a line. */
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

function removeControlCharacters(text: string): string {
    return text.replaceAll(/[\t\n\u2028\u2029]/g, ' ').replaceAll(CONTROL_CHARACTER_PATTERN, '');
}

/** Prints each string as exactly one line without control characters, so that members' text is safe to include. */
export function printLines(lines: string[]): void {
    console.log(lines.map(removeControlCharacters).join('\n'));
}

export function printTable(header: string[], rows: string[][]): void {
    const columnWidths = header.map((title, column) =>
        rows.reduce((width, row) => Math.max(width, row[column]?.length ?? 0), title.length),
    );
    const formatRow = (row: string[]): string =>
        row
            .map((cell, column) => cell.padEnd(columnWidths[column] ?? 0))
            .join('  ')
            .trimEnd();
    printLines([header, ...rows].map(formatRow));
}

export function formatTimestamp(date: Date): string {
    return `${date.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}
