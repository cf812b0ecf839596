import type { Services } from '../services';
import type { Edition } from './edition';
import { Room } from './room';

const IDLE_MS = 5 * 60_000;
/** About 150 MB. Past it, finished boards are dropped early, least recently used first. */
const MAX_ENTRIES_HELD = 500_000;

export interface OpenRoom {
  room: Room;
  edition: Edition;
}

/** The tournaments that this process has in memory. */
export class Rooms {
  private readonly held = new Map<string, Room>();

  constructor(private readonly services: Services) {}

  /** Only if it is loaded already. Its edition may be up to a second old. */
  peek(id: string): Room | undefined {
    const room = this.held.get(id);
    if (room) room.lastUsed = Date.now();
    return room;
  }

  /** Up to date as of the call; undefined if there is no such tournament. */
  async open(id: string): Promise<OpenRoom | undefined> {
    const room = this.peek(id) ?? new Room(this.services, id);
    this.held.set(id, room);
    const edition = await room.catchUp();
    if (!edition) this.held.delete(id);
    return edition && { room, edition };
  }

  /** For a notice from another process. A failure is made good by the next `refreshAll`. */
  refresh(id: string): void {
    this.held
      .get(id)
      ?.catchUp()
      .catch(() => {});
  }

  async refreshAll(): Promise<void> {
    const newestFirst = [...this.held.values()].sort((a, b) => b.lastUsed - a.lastUsed);
    let entries = 0;
    for (const { id, edition, lastUsed } of newestFirst) {
      entries += edition?.cursor ?? 0;
      const crowdedOut = edition?.released && entries > MAX_ENTRIES_HELD;
      const idleMs = Date.now() - lastUsed;
      // A running tournament stays loaded, so that the rush at its close finds it ready.
      const needed = edition && !edition.released && !edition.tournament.cancelled;
      if (!needed && idleMs > (crowdedOut ? 5000 : IDLE_MS)) this.held.delete(id);
    }
    await Promise.all([...this.held.values()].map((room) => room.catchUp()));
  }
}
