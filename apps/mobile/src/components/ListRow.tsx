import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowLayout, type RowLayoutProps } from './RowLayout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<RowLayoutProps, 'accessory'> {
  onPress: () => void;
  isLoading?: boolean;
}

export function ListRow({ onPress, isLoading = false, ...rowProps }: ListRowProps): ReactElement {
  const { title, value, description } = rowProps;
  return (
    <Touchable
      role="button"
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      <RowLayout
        {...rowProps}
        accessory={
          isLoading ? <Spinner /> : <Icon icon={ChevronRight} color="textSecondary" size={18} />
        }
      />
    </Touchable>
  );
}
