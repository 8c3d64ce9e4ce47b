// Regular partners witness each other all the time. What is worth a look is a witness who is there
// for the waste and seldom for anything else.
export const WITNESSES_WEIGHED = 3;
/** A partner's share of someone's waste is at most this many times their share of the routine work. */
const PARTNER_RATIO = 4;
const LEAST_ROUTINE = 10;

/** What one person signed with another. */
export interface Pairing {
  otherId: string;
  /** The person's wastes, breakages and losses that the other witnessed. */
  witnessed: number;
  /** Counts, hand-overs and the like that they both signed. */
  routine: number;
}

export interface Circle {
  /** Those with the most `witnessed`, or all of them. */
  pairings: Pairing[];
  /** The sums over all of them. */
  witnessed: number;
  routine: number;
}

export const showsPartners = ({ routine }: Circle): boolean => routine >= LEAST_ROUTINE;

/** The first of a person's most frequent witnesses who is not a regular partner. */
export function favouredWitness(
  circle: Circle,
  isCrewmate: (staffId: string) => boolean,
): Pairing | undefined {
  const worksAlongside = ({ routine, witnessed }: Pairing): boolean =>
    showsPartners(circle) &&
    witnessed / circle.witnessed <= (PARTNER_RATIO * routine) / circle.routine;
  return circle.pairings
    .filter(({ witnessed }) => witnessed > 0)
    .sort((a, b) => b.witnessed - a.witnessed || (a.otherId < b.otherId ? -1 : 1))
    .slice(0, WITNESSES_WEIGHED)
    .find((pairing) => !isCrewmate(pairing.otherId) && !worksAlongside(pairing));
}
