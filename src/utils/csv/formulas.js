/** A cell that a spreadsheet would run, or that already starts with the guarding apostrophe. */
export const NEEDS_GUARD = /^[=+\-@\t\r']/;

export const unguarded = cell =>
  cell[0] === "'" && NEEDS_GUARD.test(cell.slice(1)) ? cell.slice(1) : cell;
