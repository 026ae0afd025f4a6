/** "1 material", "3 materials". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Adams", "Adams and Copper John", "Adams, Copper John and 4 more". */
export function listed(names, most = 3) {
  const shown =
    names.length > most
      ? [...names.slice(0, most - 1), `${names.length - most + 1} more`]
      : [...names];
  const last = shown.pop() ?? '';
  return shown.length ? `${shown.join(', ')} and ${last}` : last;
}

export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);
