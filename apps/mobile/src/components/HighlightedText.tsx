import { findMatchRanges } from '@portico/core';
import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createThemedStyles } from '../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Folded search terms. */
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const ranges = findMatchRanges(text, terms);
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.onInverse, backgroundColor: colors.highlight },
}));
