const MOST_AT_ONCE = 25;

/**
 * Runs `work` on one group of ids at a time. An id that arrives while a group is running joins the next, so the
 * busier it gets the larger the groups, and the number of runs stays the same.
 */
export function inGroups(work: (ids: string[]) => Promise<void>): (id: string) => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: { ids: Set<string>; done: Promise<void> } | undefined;

  function nextGroup() {
    const ids = new Set<string>();
    const done = last.then(() => {
      if (waiting?.ids === ids) waiting = undefined;
      return work([...ids]);
    });
    last = done.catch(() => {});
    return { ids, done };
  }

  return (id) => {
    if (!waiting || waiting.ids.size === MOST_AT_ONCE) waiting = nextGroup();
    waiting.ids.add(id);
    return waiting.done;
  };
}
