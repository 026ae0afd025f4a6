/** A list written as words with spaces between. */
export const wordList = text => text.trim().split(/\s+/);

/** Lines of `left = right, right`, as `[left, [right, right]]`. */
export const lineList = text =>
  text
    .trim()
    .split('\n')
    .filter(Boolean)
    .map(line => line.split(' = '))
    .map(([left, right]) => [left.trim(), right.split(', ')]);
