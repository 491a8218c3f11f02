import type { Quote } from '@portico/content';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { PorticoMark } from '../../../components/PorticoMark';
import { QuotationMark } from '../../../components/QuotationMark';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface QuotePosterProps {
  quote: Quote;
  ref: Ref<View>;
}

/** The view that is captured as an image. It has square corners and ignores the system text size. */
export function QuotePoster({ quote, ref }: QuotePosterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false}>
      <GradientCard gradient="quote" hasCornerCircles style={styles.poster}>
        <QuotationMark />
        <Text variant="quote" color="onAccent" allowFontScaling={false}>
          {quote.text}
        </Text>
        <Text variant="label" color="onAccentSecondary" allowFontScaling={false}>
          {t('explore.share.attribution', { reference: quote.sectionRef })}
        </Text>
        <View style={styles.brand}>
          <PorticoMark size={18} color="onAccent" />
          <Text variant="overline" color="onAccent" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
        </View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 300,
    padding: spacing.xxl,
    borderRadius: 0,
  },
  brand: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.sm },
});
