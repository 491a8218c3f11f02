import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/EqualColumns';
import { GradientCard } from '../../components/GradientCard';
import { QuotationMark } from '../../components/QuotationMark';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useContent } from '../../hooks/useContent';
import { formatSectionReference } from '../../i18n/formatSectionReference';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useSectionLink } from '../library/hooks/useSectionLink';
import { QuoteEntryList } from './components/QuoteEntryList';
import { SaveQuoteButton } from './components/SaveQuoteButton';
import { ShareQuoteSheet } from './components/ShareQuoteSheet';

export function QuoteDetailScreen({ route, navigation }: RouteProps<'QuoteDetail'>): ReactElement {
  const { quoteId } = route.params;
  const quote = useContent().quotesById.get(quoteId);
  if (!quote) {
    throw new Error(`quoteId ${quoteId} is not in the content package`);
  }
  const { t } = useTranslation();
  const { isLocked, openSection } = useSectionLink(quote.sectionRef);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <StackScreen title={t('explore.detail.title')}>
      <ScreenScrollView>
        <GradientCard gradient="quote" hasCornerCircles style={styles.quote}>
          <QuotationMark />
          <Text variant="quote" color="onAccent" selectable>
            {quote.text}
          </Text>
          <Text variant="label" color="onAccent">
            {formatSectionReference(t, quote.sectionRef)}
          </Text>
          <EqualColumns>
            <SaveQuoteButton quoteId={quoteId} />
            <Button
              variant="inverseOutline"
              icon={Share}
              label={t('explore.share.title')}
              onPress={() => setIsShareSheetOpen(true)}
            />
          </EqualColumns>
        </GradientCard>
        <Card icon={Lightbulb} title={t('explore.detail.explanation')}>
          <Text variant="input">{quote.explanation}</Text>
          <Button
            icon={PenLine}
            label={t('explore.detail.write')}
            onPress={() => navigation.navigate('JournalEditor', { quoteId })}
          />
        </Card>
        <Card icon={Landmark} title={t('explore.detail.context')}>
          <Text variant="input">{quote.context}</Text>
          <Button
            variant="outline"
            icon={isLocked ? Lock : BookOpen}
            label={t(
              isLocked ? 'explore.detail.readInLockedContext' : 'explore.detail.readInContext',
            )}
            onPress={openSection}
          />
        </Card>
        <QuoteEntryList quoteId={quoteId} />
      </ScreenScrollView>
      <ShareQuoteSheet
        quote={quote}
        isVisible={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ quote: { gap: spacing.md } });
