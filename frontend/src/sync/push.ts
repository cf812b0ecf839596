import { closeItems, waitingItems } from '../db/outbox';
import type { OutboxItem } from '../db/outbox';
import { failureOf } from '../lib/failure';
import type { FailureKind } from '../lib/failure';
import type { Channel, Delivery } from './channels';
import type { SyncContext } from './context';

const REFUSALS: readonly FailureKind[] = ['invalid', 'forbidden', 'not-found', 'conflict'];

async function deliver(context: SyncContext, channel: Channel, items: OutboxItem[]): Promise<void> {
  let delivery: Delivery | void;
  try {
    delivery = await channel.send(context, items);
  } catch (error) {
    const { kind, message } = failureOf(error);
    if (!REFUSALS.includes(kind)) throw error;
    if (items.length > 1) {
      // The server refused the whole request. Halving finds the items that are to blame.
      const half = items.length >> 1;
      await deliver(context, channel, items.slice(0, half));
      return deliver(context, channel, items.slice(half));
    }
    delivery = { refused: items.map(({ key }) => ({ id: key, reason: message })) };
  }
  await context.db.write(async (tx) => {
    await closeItems(tx, items, delivery?.refused ?? []);
    await delivery?.commit?.(tx);
  });
}

/** Sends all that waits on a channel. An item leaves the outbox only once it is acknowledged. */
export async function push(context: SyncContext, channel: Channel): Promise<void> {
  const { kind, batchSize } = channel;
  for (let full = true; full;) {
    const items = await waitingItems(context.db, context.owner, kind, batchSize);
    if (items.length > 0) await deliver(context, channel, items);
    full = items.length === batchSize;
  }
}
