import type { HabitData } from '../records';

export type Habit = HabitData & { id: string };
