import type { Words } from '../kit/template';

/** Grouped in lakhs, as the textbooks print amounts. */
export const en = (amount: number): string => String(amount).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');

export const bn = (amount: number): string =>
  en(amount).replace(/\d/g, (digit) => '০১২৩৪৫৬৭৮৯'.charAt(Number(digit)));

export const inTaka = (amount: number): Words => [`${bn(amount)} টাকা`, `Tk ${en(amount)}`];
