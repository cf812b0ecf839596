import { typedNumber } from '@/lib/typedNumber';

type Marking<Value> = Record<'durationMin' | 'markPerQ' | 'negativeMark', Value>;

export type TypedMarking = Marking<string>;

const mapMarking = <From, To>(from: Marking<From>, change: (value: From) => To): Marking<To> => ({
  durationMin: change(from.durationMin),
  markPerQ: change(from.markPerQ),
  negativeMark: change(from.negativeMark),
});

export const markingAsTyped = (marking: Marking<number>): TypedMarking =>
  mapMarking(marking, String);

export const typedMarking = (typed: TypedMarking): Marking<number | null> =>
  mapMarking(typed, typedNumber);
