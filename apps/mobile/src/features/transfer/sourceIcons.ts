import type { ImportContent } from '@portico/core';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';

export const SOURCE_ICONS: Record<ImportContent['source'], LucideIcon> = {
  dayOne: NotebookPen,
  loop: Repeat,
  backup: ArchiveRestore,
};
