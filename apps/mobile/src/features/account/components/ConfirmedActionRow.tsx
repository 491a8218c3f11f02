import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';

type ConfirmedActionRowProps = Omit<
  ComponentProps<typeof ConfirmDialog>,
  'isVisible' | 'onCancel'
> & {
  label: string;
  isLoading: boolean;
};

/** A row that opens a confirmation dialog. */
export function ConfirmedActionRow({
  label,
  isLoading,
  onConfirm,
  ...dialogProps
}: ConfirmedActionRowProps): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): void {
    setIsDialogVisible(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        icon={dialogProps.icon}
        title={label}
        isDanger={dialogProps.isDestructive}
        isLoading={isLoading}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        {...dialogProps}
        isVisible={isDialogVisible}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
