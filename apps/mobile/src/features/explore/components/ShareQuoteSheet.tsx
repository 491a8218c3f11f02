import type { Quote } from '@portico/content';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useDependencies } from '../../../hooks/useDependencies';
import { logWarning } from '../../../logger';
import { QuotePoster } from './QuotePoster';

interface ShareQuoteSheetProps {
  quote: Quote;
  isVisible: boolean;
  onClose: () => void;
}

export function ShareQuoteSheet({ quote, isVisible, onClose }: ShareQuoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const posterRef = useRef<View>(null);
  const message = `${quote.text}\n\n— ${t('explore.share.attribution', { reference: quote.sectionRef })}`;
  // The buttons are disabled while a share is pending: a concurrent call throws on Android.
  const {
    mutate: shareQuote,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (format: 'text' | 'image') =>
      format === 'text' ? sharing.shareText(message) : sharing.shareViewImage(posterRef),
    onError: (error) => logWarning(`Sharing quote ${quote.id} failed`, error),
  });
  return (
    <Sheet isVisible={isVisible} title={t('explore.share.title')} onClose={onClose}>
      {isError && <Notice tone="danger" title={t('explore.share.failed')} />}
      <Button
        variant="outline"
        icon={Type}
        label={t('explore.share.asText')}
        isDisabled={isPending}
        onPress={() => shareQuote('text')}
      />
      <Button
        icon={ImageIcon}
        label={t('explore.share.asImage')}
        isDisabled={isPending}
        onPress={() => shareQuote('image')}
      />
      <QuotePoster ref={posterRef} quote={quote} />
    </Sheet>
  );
}
