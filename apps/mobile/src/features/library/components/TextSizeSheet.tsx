import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { READER_TEXT_SIZE, TEXT_SIZES, TEXT_STYLES_BY_SIZE } from '../readerTextSize';

const SAMPLE_TEXT = 'Aa';

interface TextSizeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TextSizeSheet({ isVisible, onClose }: TextSizeSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [selectedSize, setSelectedSize] = useDeviceValue(READER_TEXT_SIZE);
  return (
    <Sheet isVisible={isVisible} title={t('library.textSize.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('library.textSize.title')} style={styles.options}>
        {TEXT_SIZES.map((size) => {
          const isSelected = size === selectedSize;
          return (
            <Touchable
              key={size}
              role="radio"
              label={t(`library.textSize.${size}`)}
              aria-checked={isSelected}
              onPress={() => setSelectedSize(size)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text
                variant="reader"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1}
                style={TEXT_STYLES_BY_SIZE[size]}
              >
                {SAMPLE_TEXT}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="label" color="textSecondary" align="center">
        {t(`library.textSize.${selectedSize}`)}
      </Text>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
}));
