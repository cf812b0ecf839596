import { fromHundredths } from '@medha/core/quiz/score';
import { byRank, type Rankable } from '@medha/core/tournaments/rules';
import type { LeaderboardRow, Standing } from '@medha/core/tournaments/wire';
import { OrderedSet } from 'js-sdsl';

export interface Entrant extends Rankable {
  userId: string | null;
  name: string | null;
  district: string | null;
  ranked: boolean;
}

type Order = OrderedSet<Entrant>;
type Place = ReturnType<Order['begin']>;

type Places = Record<'national' | 'district', Place>;

const emptyOrder = (): Order => new OrderedSet<Entrant>([], byRank, true);
const NOBODY = emptyOrder();

function rowsFrom(place: Place, count: number): LeaderboardRow[] {
  const rows: LeaderboardRow[] = [];
  const first = place.isAccessible() ? place.index + 1 : 0;
  for (; rows.length < count && place.isAccessible(); place.next()) {
    const { seq, name, district, score, timeTakenMs } = place.pointer;
    rows.push({
      seq,
      rank: first + rows.length,
      name,
      district,
      score: fromHundredths(score),
      timeTakenMs,
    });
  }
  return rows;
}

/** One tournament's entries in order-statistic trees: national, and one for each district. */
export class Ranking {
  private readonly national = emptyOrder();
  private readonly districts = new Map<string, Order>();
  private readonly byUser = new Map<string, Entrant>();
  private readonly places = new Map<Entrant, Places>();
  private readonly bySeq: Entrant[] = [];

  add(entrant: Entrant): void {
    const { userId, district, seq, ranked } = entrant;
    if (userId) this.byUser.set(userId, entrant);
    this.bySeq[seq] = entrant;
    if (!ranked) return;
    this.national.insert(entrant);
    if (!district) return;
    if (!this.districts.has(district)) this.districts.set(district, emptyOrder());
    this.districts.get(district)!.insert(entrant);
  }

  private order(district: string | null): Order {
    return district ? (this.districts.get(district) ?? NOBODY) : this.national;
  }

  entrants(district: string | null): number {
    return this.order(district).size();
  }

  /** Where a user's entry sits in each tree. Kept, since every push asks again. */
  private placesOf(entrant: Entrant): Places {
    let places = this.places.get(entrant);
    if (!places) {
      const { district } = entrant;
      places = {
        national: this.national.find(entrant),
        district: this.order(district).find(entrant),
      };
      this.places.set(entrant, places);
    }
    return places;
  }

  has(userId: string): boolean {
    return this.byUser.has(userId);
  }

  standingOf(userId: string): Standing | null {
    const entrant = this.byUser.get(userId);
    if (!entrant) return null;
    const { seq, score, timeTakenMs, district, ranked } = entrant;
    const places = ranked ? this.placesOf(entrant) : undefined;
    return {
      seq,
      score: fromHundredths(score),
      timeTakenMs,
      rank: places ? places.national.index + 1 : null,
      entrants: this.national.size(),
      district,
      districtRank: places && district ? places.district.index + 1 : null,
      districtEntrants: district ? this.entrants(district) : 0,
    };
  }

  /** Paged by the last row seen, so that new entries above it never repeat a row. */
  page(district: string | null, count: number, afterSeq?: number): LeaderboardRow[] {
    const order = this.order(district);
    if (afterSeq === undefined) return rowsFrom(order.begin(), count);
    const last = this.bySeq[afterSeq];
    return last ? rowsFrom(order.upperBound(last), count) : [];
  }

  around(userId: string, district: string | null, eachSide: number): LeaderboardRow[] {
    const entrant = this.byUser.get(userId);
    if (!entrant?.ranked || (district && district !== entrant.district)) return [];
    const place = this.placesOf(entrant)[district ? 'district' : 'national'].copy();
    const above = Math.min(eachSide, place.index);
    for (let step = 0; step < above; step++) place.pre();
    return rowsFrom(place, above + 1 + eachSide);
  }
}
