import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FieldError } from '../../../components/FieldError';
import { Notice } from '../../../components/Notice';
import type { OwnerConflict } from '../../../db/accountRepository';
import { useUnsyncedCountsQuery } from '../../sync/hooks/useUnsyncedCountsQuery';
import { useBackupExport } from '../../transfer/hooks/useBackupExport';
import { describeAccountError } from '../describeAccountError';
import type { ConflictResolution } from '../hooks/useCodeVerification';

interface OwnerConflictDialogProps {
  conflict: OwnerConflict;
  isResolving: boolean;
  error: Error | null;
  onResolve: (resolution: ConflictResolution) => void;
}

export function OwnerConflictDialog({
  conflict: { kind, ownerEmail },
  isResolving,
  error,
  onResolve,
}: OwnerConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const { unsyncedCount } = useUnsyncedCountsQuery();
  const { exportBackup, isExporting } = useBackupExport();
  const isBusy = isResolving || isExporting;

  function handleCancel(): void {
    if (!isResolving) {
      onResolve('cancel');
    }
  }

  return (
    <Dialog
      isVisible
      // An illustration would push the last actions out of view on a small phone.
      illustration={null}
      title={t(`account.conflict.${kind}.title`)}
      message={t(`account.conflict.${kind}.message`, { ownerEmail })}
      onClose={handleCancel}
    >
      {kind === 'otherEmail' && unsyncedCount > 0 && (
        <Notice tone="warning" title={t('account.conflict.unsynced', { count: unsyncedCount })} />
      )}
      <FieldError message={error ? describeAccountError(t, error) : undefined} />
      {kind === 'recreatedAccount' && (
        <Button
          label={t('account.conflict.upload')}
          isDisabled={isBusy}
          onPress={() => onResolve('upload')}
        />
      )}
      <Button
        variant="outline"
        label={t('account.conflict.export')}
        isLoading={isExporting}
        isDisabled={isBusy}
        onPress={exportBackup}
      />
      <Button
        variant="danger"
        label={t('account.conflict.remove')}
        isDisabled={isBusy}
        onPress={() => onResolve('erase')}
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        isDisabled={isResolving}
        onPress={handleCancel}
      />
    </Dialog>
  );
}
