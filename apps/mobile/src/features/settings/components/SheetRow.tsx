import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';

interface SheetRowProps {
  icon: LucideIcon;
  title: string;
  value: string;
  children: ReactNode;
}

/** A row that opens its `children` in a sheet. */
export function SheetRow({ icon, title, value, children }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={title} value={value} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
