import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { EqualColumns } from './EqualColumns';
import { IconBadge } from './IconBadge';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      illustration={<IconBadge icon={icon} size={56} isDanger={isDestructive} />}
      title={title}
      message={message}
      onClose={onCancel}
    >
      <EqualColumns>
        <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </EqualColumns>
    </Dialog>
  );
}
