import type { HabitFormValues, TimeOfDay } from '@portico/core';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { DAYS_BY_PRESET_ID } from './schedulePresets';

interface StarterHabit {
  id:
    | 'morningPreparation'
    | 'dailyPassage'
    | 'voluntaryDiscomfort'
    | 'quietKindness'
    | 'eveningReview';
  icon: LucideIcon;
  /** Defaults to every day. */
  days?: number[];
  reminderTime?: TimeOfDay;
}

export const STARTER_HABITS: StarterHabit[] = [
  { id: 'morningPreparation', icon: Sunrise, reminderTime: '07:00' },
  { id: 'dailyPassage', icon: BookOpen, reminderTime: '12:30' },
  { id: 'voluntaryDiscomfort', icon: Mountain, days: [1, 3, 5] },
  { id: 'quietKindness', icon: HandHeart, days: DAYS_BY_PRESET_ID.weekdays },
  { id: 'eveningReview', icon: MoonStar, reminderTime: '20:30' },
];

/** Returns the form values of the starter habit, or of a blank habit if `starterId` is unknown. */
export function getNewHabitValues(t: TFunction, starterId: string | undefined): HabitFormValues {
  const starter = STARTER_HABITS.find(({ id }) => id === starterId);
  return {
    name: starter ? t(`habits.starters.${starter.id}.name`) : '',
    days: starter?.days ?? DAYS_BY_PRESET_ID.everyDay,
    reminderTime: starter?.reminderTime ?? null,
    followUpTime: null,
  };
}
