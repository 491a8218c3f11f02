import type { Quote } from '@portico/content';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSectionReference } from '../../../i18n/formatSectionReference';

const COLLAPSED_LINE_COUNT = 4;

interface AttachedQuoteProps {
  quote: Quote;
  style: StyleProp<ViewStyle>;
}

/** Collapsed until it is pressed, so that a long quote leaves the text fields on screen. */
export function AttachedQuote({ quote, style }: AttachedQuoteProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const reference = formatSectionReference(t, quote.sectionRef);
  return (
    <Touchable
      role="button"
      label={`${quote.text} ${reference}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={style}
    >
      <Text variant="excerpt" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {quote.text}
      </Text>
      <Text variant="label" color="primaryText">
        {reference}
      </Text>
    </Touchable>
  );
}
