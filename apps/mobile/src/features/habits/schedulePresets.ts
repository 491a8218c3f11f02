export const SCHEDULE_PRESET_IDS = ['everyDay', 'weekdays', 'weekends'] as const;

export const DAYS_BY_PRESET_ID: Record<(typeof SCHEDULE_PRESET_IDS)[number], number[]> = {
  everyDay: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  weekends: [0, 6],
};
