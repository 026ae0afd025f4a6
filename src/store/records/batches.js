/**
 * Runs `work(add)` and hands what it adds to `commit(changes, mark)`, `mark` being the last given.
 * Each commit copies and saves the whole bench, so batches double in size, which keeps a first
 * sync linear. What was added before a failure is committed too.
 */
export async function inGrowingBatches(commit, work) {
  let held = null;
  let committed = 0;
  const flush = () => {
    const {changes, mark} = held;
    held = null;
    committed += changes.length;
    commit(changes, mark);
  };
  try {
    await work((changes, mark) => {
      held ??= {changes: []};
      held.changes.push(...changes);
      held.mark = mark;
      if (held.changes.length >= committed * 2) flush();
    });
  } finally {
    if (held) flush();
  }
}
