import type { ReviewedPerson } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { monthStart } from '@vialtrail/core/review/months';
import { useEffect, useState } from 'react';

import { useSelectFirstRow } from '../../../components/shared';
import { useReviewedPeople } from '../../../hooks/review/useReviewedPeople';
import { useToday } from '../../../hooks/useNow';
import type { Paged } from '../../../hooks/usePagedQuery';

// The server works out the whole review for each search, so it waits for a pause in the typing.
const TYPING_PAUSE_MS = 300;

export interface ReviewView {
  /** How many whole months are read before the present one. */
  months: number;
  setMonths: (months: number) => void;
  range: DateRange;
  typed: string;
  setTyped: (typed: string) => void;
  search: string;
  people: Paged<ReviewedPerson>;
  selected: ReviewedPerson | undefined;
  select: (staffId?: string) => void;
}

export function useReviewView(): ReviewView {
  const today = useToday();
  const [months, setMonths] = useState(12);
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [selectedId, select] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const range = { from: monthStart(today, -months), to: today };
  const people = useReviewedPeople(range, search);
  const selected = people.rows.find(({ id }) => id === selectedId);
  useSelectFirstRow({ rows: people.rows, selectedId: selected?.id, onSelect: select });
  return { months, setMonths, range, typed, setTyped, search, people, selected, select };
}
