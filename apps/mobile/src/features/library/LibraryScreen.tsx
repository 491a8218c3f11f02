import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CitadelBanner } from '../citadel/components/CitadelBanner';
import { EpisodeList } from '../podcast/components/EpisodeList';
import { BookList } from './components/BookList';

const SEGMENTS = ['books', 'podcast'] as const;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('books');
  return (
    <ScreenScrollView>
      <CitadelBanner />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`library.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'books' ? <BookList /> : <EpisodeList />}
    </ScreenScrollView>
  );
}
