import { type ReactElement, useState } from 'react';

import { useContent } from '../../hooks/useContent';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalStore } from '../../hooks/useLocalStore';
import type { RouteProps } from '../../navigation/routes';
import { JournalEditorForm } from './components/JournalEditorForm';
import { openJournalDraft } from './openJournalDraft';

/** Reads `route.params` once. At most one editor is open, so that two never write one draft. */
export function JournalEditorScreen({ route }: RouteProps<'JournalEditor'>): ReactElement {
  const store = useLocalStore();
  const { prompts } = useContent();
  const { createId } = useDependencies();
  const [draft, setDraft] = useState(() =>
    openJournalDraft(store, route.params, prompts, createId()),
  );
  return <JournalEditorForm key={draft.id} initialDraft={draft} onDraftReplaced={setDraft} />;
}
