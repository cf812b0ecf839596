import { failureOf } from '../lib/failure';
import { GUEST } from '../lib/guest';
import { CHANNELS } from './channels';
import type { SyncContext } from './context';
import { pull } from './pull';
import { push } from './push';

/** Empties the outbox, then pulls. A step at which the server fails does not stop the others. */
export async function syncOnce(context: SyncContext): Promise<void> {
  const signedIn = context.owner !== GUEST;
  const channels = CHANNELS.filter((channel) => signedIn || channel.forGuests);
  const steps = channels.map((channel) => () => push(context, channel));
  if (signedIn) steps.push(() => pull(context));

  let setback: unknown;
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      if (!['server', 'limited'].includes(failureOf(error).kind)) throw error;
      setback = error;
    }
  }
  if (setback) throw setback;
}
