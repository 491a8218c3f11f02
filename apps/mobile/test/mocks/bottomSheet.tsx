import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';

import { useRequiredContext } from '../../src/hooks/useRequiredContext';

export { ScrollView as BottomSheetScrollView } from 'react-native';

interface SheetMethods {
  close: () => void;
}

interface BottomSheetProps {
  handleComponent: ComponentType;
  onClose: () => void;
  children: ReactNode;
}

const SheetContext = createContext<SheetMethods | null>(null);

export function useBottomSheet(): SheetMethods {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/** Unlike the library's published mock, `close` removes the content and calls `onClose`. */
export default function BottomSheet({
  handleComponent: Handle,
  onClose,
  children,
}: BottomSheetProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(true);
  const methods = useMemo(
    () => ({
      close: () => {
        setIsOpen(false);
        onClose();
      },
    }),
    [onClose],
  );
  if (!isOpen) {
    return null;
  }
  return (
    <SheetContext value={methods}>
      <Handle />
      {children}
    </SheetContext>
  );
}
