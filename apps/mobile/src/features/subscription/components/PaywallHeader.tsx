import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { SheetHeader } from '../../../components/SheetHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** The sheet's drag handle. Closes the sheet on its button and on Android's back button. */
export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const { close: closeSheet } = useBottomSheet();
  // The sheet is not a native modal, so the system does not announce it.
  useAnnouncement(t('subscription.title'));

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  return <SheetHeader title={t('subscription.title')} onClose={() => closeSheet()} />;
}
