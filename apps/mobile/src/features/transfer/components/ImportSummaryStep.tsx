import type { ImportContent } from '@portico/core';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { ImportCounts } from '../../../db/importRepository';
import { useStackNavigation } from '../../../navigation/routes';
import { ImportBanner } from './ImportBanner';
import { ImportReport } from './ImportReport';

interface ImportSummaryStepProps {
  fileName: string;
  content: ImportContent;
  counts: ImportCounts;
}

export function ImportSummaryStep({
  fileName,
  content,
  counts,
}: ImportSummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScreenScrollView>
      <ImportBanner
        gradient="free"
        icon={CircleCheckBig}
        title={
          content.source === 'backup'
            ? t('transfer.summary.restored')
            : t('transfer.summary.imported')
        }
        message={fileName}
      >
        {content.source === 'loop' ? (
          <Button
            variant="inverse"
            label={t('transfer.summary.openHabits')}
            onPress={() => navigation.replace('Habits')}
          />
        ) : (
          <Button
            variant="inverse"
            label={t('transfer.summary.openJournal')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
          />
        )}
      </ImportBanner>
      <ImportReport content={content} counts={counts} />
      {content.source === 'loop' && (
        <Notice
          tone="info"
          icon={Bell}
          title={t('transfer.summary.reminders.title')}
          message={t('transfer.summary.reminders.message')}
        />
      )}
    </ScreenScrollView>
  );
}
