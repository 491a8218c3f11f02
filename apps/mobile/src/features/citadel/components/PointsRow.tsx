import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowLayout, type RowLayoutProps } from '../../../components/RowLayout';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

interface PointsRowProps extends Pick<RowLayoutProps, 'icon' | 'title' | 'description'> {
  points: number;
}

export function PointsRow({ points, ...rowProps }: PointsRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const value = points > 0 ? t('citadel.earnedPoints', { points }) : undefined;
  const labelParts = [rowProps.title, rowProps.description, t('citadel.points', { count: points })];
  return (
    <View accessible aria-label={compact(labelParts).join(', ')}>
      {isCompact ? (
        <RowLayout {...rowProps} value={value} />
      ) : (
        <RowLayout
          {...rowProps}
          accessory={
            <Text variant="cardTitle" color="primaryText">
              {value}
            </Text>
          }
        />
      )}
    </View>
  );
}
