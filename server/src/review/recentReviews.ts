import type { ReviewedPerson } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { wholeMonths } from '@vialtrail/core/review/months';

import { type Reviewing, reviewPeople } from './queries';

const KEPT_MS = 60_000;

type Review = (scope: Reviewing, range: DateRange) => Promise<ReviewedPerson[]>;

export interface RecentReviews {
  fresh: Review;
  /** The one just made, if there is one, so that later pages and searches are quick and agree with it. */
  latest: Review;
}

/** Keeps each company's last review for a minute. */
export function createRecentReviews(): RecentReviews {
  const kept = new Map<
    string,
    { months: string; people: ReviewedPerson[]; expiry: NodeJS.Timeout }
  >();
  const monthsOf = (range: DateRange): string => JSON.stringify(wholeMonths(range));

  const fresh: Review = async (scope, range) => {
    const { id } = scope.company;
    const people = await reviewPeople(scope, range);
    clearTimeout(kept.get(id)?.expiry);
    const expiry = setTimeout(() => kept.delete(id), KEPT_MS).unref();
    kept.set(id, { months: monthsOf(range), people, expiry });
    return people;
  };

  return {
    fresh,
    async latest(scope, range) {
      const last = kept.get(scope.company.id);
      return last?.months === monthsOf(range) ? last.people : fresh(scope, range);
    },
  };
}
