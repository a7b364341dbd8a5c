import { plusDays, type StayDate } from '@domain/dates';
import { travel, type Point } from '@domain/geo';
import { amenities, stayKinds, stayStyles } from '@domain/listings/catalogue';
import { sortOrders } from '@domain/search/search';
import type { Dice } from '../../dev/seed/dice';
import type { Search } from './bruteForce';

/** Denser towards the middle, as a city is. */
export const pointAround = (dice: Dice, centre: Point, km: number): Point =>
  travel(centre, km * dice.fraction(), 2 * Math.PI * dice.fraction());

export function randomDates(dice: Dice, today: StayDate, [soonest, latest]: [number, number], nights = 3) {
  const checkIn = plusDays(today, dice.whole(soonest, latest));
  return { checkIn, checkOut: plusDays(checkIn, nights) };
}

export function randomSearch(dice: Dice, centre: Point, today: StayDate): Search {
  // Some fall on the first and the last days that can be booked, where the listing's own clock decides.
  const ahead = dice.oneOf<[number, number]>([
    [-1, 3],
    [0, 30],
    [0, 30],
    [0, 90],
    [0, 90],
    [0, 360],
    [728, 732],
  ]);
  const min = dice.whole(0, 120) * 100;
  return {
    ...pointAround(dice, centre, 5),
    radiusKm: dice.oneOf([3, 10, 25, 25, 25, 40]),
    sort: dice.oneOf(sortOrders),
    ...(dice.chance(0.7) && randomDates(dice, today, ahead, dice.oneOf([1, 2, 3, 3, 5, 7, 14, 31]))),
    ...(dice.chance(0.5) && { guests: dice.whole(1, 5) }),
    ...(dice.chance(0.3) && {
      price: {
        currency: dice.oneOf(['EUR', 'USD', 'JPY'] as const),
        min,
        max: dice.oneOf([null, min + 150_00]),
      },
    }),
    ...(dice.chance(0.2) && { kinds: dice.someOf(stayKinds, 0.4) }),
    ...(dice.chance(0.1) && { styles: dice.someOf(stayStyles, 0.4) }),
    ...(dice.chance(0.4) && { amenities: dice.someOf(amenities, 0.07) }),
    ...(dice.chance(0.15) && { clothingOptional: dice.chance(0.4) }),
    ...(dice.chance(0.15) && { minRating: dice.oneOf([4, 4.5]) }),
    childrenWelcome: dice.chance(0.1),
    lgbtqOwned: dice.chance(0.1),
    instantOnly: dice.chance(0.2),
  };
}
