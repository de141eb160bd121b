const MAX_CONCURRENT_GROUPS = 3;
const MAX_ROWS_PER_GROUP = 2000;
/** Below this, waiting for the group in flight costs less than another round trip and commit. */
const MIN_ROWS_FOR_CONCURRENT_GROUP = 200;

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
  commitGroup: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue: QueuedItem<Item>[] = [];
  let queuedRowCount = 0;
  let activeWriterCount = 0;

  function takeGroup(): QueuedItem<Item>[] {
    let rowCount = 0;
    let itemCount = 0;
    for (const { item } of queue) {
      if (rowCount >= MAX_ROWS_PER_GROUP) break;
      rowCount += item.rows.length;
      itemCount += 1;
    }
    queuedRowCount -= rowCount;
    return queue.splice(0, itemCount);
  }

  async function drainQueue(): Promise<void> {
    activeWriterCount += 1;
    while (queue.length > 0) {
      const group = takeGroup();
      try {
        await commitGroup(group.map(({ item }) => item));
        group.forEach(({ resolve }) => resolve());
      } catch (error) {
        group.forEach(({ reject }) => reject(error));
      }
    }
    activeWriterCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      queuedRowCount += item.rows.length;

      const maxWriterCount =
        queuedRowCount < MIN_ROWS_FOR_CONCURRENT_GROUP ? 1 : MAX_CONCURRENT_GROUPS;
      if (activeWriterCount < maxWriterCount) void drainQueue();
    });
}
