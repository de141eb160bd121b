const MAX_ROWS_PER_GROUP = 2000;

interface QueuedItem<Item> {
  item: Item;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that queues an item and resolves once `commitGroup` has committed it. Items
 * that arrive while earlier groups are in flight share one commit; an idle queue adds no delay.
 */
export function createGroupCommit<Item extends { rows: readonly unknown[] }>(
  { concurrency }: { concurrency: number },
  commitGroup: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue: QueuedItem<Item>[] = [];
  let activeGroupCount = 0;
  let scheduledStart: NodeJS.Immediate | undefined;

  function takeGroup(): QueuedItem<Item>[] {
    let rowCount = 0;
    let itemCount = 0;
    for (const { item } of queue) {
      if (rowCount >= MAX_ROWS_PER_GROUP) break;
      rowCount += item.rows.length;
      itemCount += 1;
    }
    return queue.splice(0, itemCount);
  }

  async function runGroup(group: QueuedItem<Item>[]): Promise<void> {
    activeGroupCount += 1;
    try {
      await commitGroup(group.map(({ item }) => item));
      group.forEach(({ resolve }) => resolve());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
    activeGroupCount -= 1;
    scheduleGroups();
  }

  /** Waits for the end of the I/O phase, so that all requests that were ready in it share a group. */
  function scheduleGroups(): void {
    scheduledStart ??= setImmediate(() => {
      scheduledStart = undefined;
      while (queue.length > 0 && activeGroupCount < concurrency) {
        void runGroup(takeGroup());
      }
    });
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      scheduleGroups();
    });
}
