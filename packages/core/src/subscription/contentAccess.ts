const FREE_EXERCISE_INDEX = 0;

/** A book, an episode or a principle. With `exerciseIndex`, one exercise of a principle. */
export interface GatedItem {
  premium: boolean;
  exerciseIndex?: number;
}

/** Decides every premium gate. Quotes and user records have no gate. */
export function canAccessContent(item: GatedItem, hasPremium: boolean): boolean {
  return hasPremium || !item.premium || item.exerciseIndex === FREE_EXERCISE_INDEX;
}
