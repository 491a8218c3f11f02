import type { PrincipleId } from '@portico/content';
import type { CalendarDate, JournalEntryType, PromptSource } from '@portico/core';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export interface JournalEditorParams {
  /** An existing entry or draft. The other fields describe a new entry. */
  entryId?: string;
  /** Defaults to `free`. For `morning` and `evening`, the entry for `date` opens if it exists. */
  type?: JournalEntryType;
  /** Defaults to today. */
  date?: CalendarDate;
  quoteId?: string;
  promptSource?: PromptSource;
  promptText?: string;
}

export type TabRoutes = {
  Today: undefined;
  Explore: undefined;
  Library: undefined;
  Journal: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  JournalEditor: JournalEditorParams;
  WeeklyReview: undefined;
  QuoteDetail: { quoteId: string };
  Saved: undefined;
  Teachings: undefined;
  Principle: { principleId: PrincipleId };
  Book: { bookId: number; sectionId?: string };
  Glossary: undefined;
  Citadel: undefined;
  Episode: { episodeId: string };
  Habits: undefined;
  HabitDetail: { habitId: string };
  HabitEditor: { habitId?: string; starterId?: string };
  Settings: undefined;
  Import: undefined;
  About: undefined;
  SignIn: undefined;
  VerifyCode: { email: string };
};

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): StackNavigationProp<StackRoutes> {
  return useNavigation();
}
