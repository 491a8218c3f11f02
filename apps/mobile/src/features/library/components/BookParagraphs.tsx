import { splitParagraphs } from '@portico/content';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface BookParagraphsProps {
  text: string;
  textStyle: TextStyle;
}

export function BookParagraphs({ text, textStyle }: BookParagraphsProps): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(text).map((paragraph, index) => (
        <Text key={index} variant="reader" style={textStyle}>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.lg } });
