import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ERASURE_STAGE } from '../../../db/accountErasureRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import type { AccountService } from '../AccountService';
import { useDataEraser } from './useDataEraser';
import { useEraseDataMutation } from './useEraseDataMutation';

/** Erases the local data of a deleted account, and completes a clean-up that was interrupted. */
export function useAccountCleanup(accountService: AccountService): void {
  const { t } = useTranslation();
  const [erasureStage] = useDeviceValue(ERASURE_STAGE);
  const eraser = useDataEraser();
  const { mutate: eraseData } = useEraseDataMutation(t('account.delete.done'));

  const resumeCleanup = useEffectEvent(() => {
    void accountService.deleteOrphanedTokens();
    void eraser.eraseResidualData();
  });
  useEffect(() => resumeCleanup(), []);

  useEffect(() => {
    if (erasureStage === 'deletionConfirmed') {
      eraseData();
    }
  }, [eraseData, erasureStage]);
}
