import type { CitadelActivity } from '@portico/core';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';

export const ACTIVITY_ICONS: Record<CitadelActivity['kind'], LucideIcon> = {
  book: BookCheck,
  reading: BookOpen,
  episode: Headphones,
  listening: AudioLines,
  exercise: ScrollText,
  journalEntry: PenLine,
  checkIn: CircleCheck,
};
