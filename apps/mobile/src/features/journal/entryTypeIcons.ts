import type { JournalEntryType } from '@portico/core';
import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const ENTRY_TYPE_ICONS: Record<JournalEntryType, LucideIcon> = {
  morning: Sunrise,
  evening: Moon,
  free: Feather,
  prompt: Lightbulb,
};
