import type { Schedule } from '../vocabulary';

/** Federal records keep Schedule II apart from the rest. */
export const SCHEDULE_GROUPS = ['II', 'III-V'] as const;
export type ScheduleGroup = (typeof SCHEDULE_GROUPS)[number];

export const SCHEDULES_IN: Record<ScheduleGroup, Schedule[]> = {
  II: ['II'],
  'III-V': ['III', 'IV', 'V'],
};

export const SCHEDULE_GROUP_LABELS: Record<ScheduleGroup, string> = {
  II: 'Schedule II',
  'III-V': 'Schedules III–V',
};
