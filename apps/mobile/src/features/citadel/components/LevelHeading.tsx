import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { TextVariant } from '../../../theme';
import { getStructure } from '../artwork/structures';

export function LevelHeading({
  level,
  variant,
}: {
  level: number;
  variant: TextVariant;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="overline" color="onAccentSecondary">
        {t('citadel.level', { level })}
      </Text>
      <Text variant={variant} color="onAccent">
        {t(`citadel.structures.${getStructure(level).id}.name`)}
      </Text>
    </View>
  );
}
