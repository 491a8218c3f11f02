import type { GlossaryEntry } from '@portico/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HighlightedText } from '../../../components/HighlightedText';
import { spacing } from '../../../theme';
import { SectionLink } from './SectionLink';

interface GlossaryCardProps {
  entry: GlossaryEntry;
  /** Folded search terms. */
  terms: readonly string[];
}

export function GlossaryCard({ entry, terms }: GlossaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <HighlightedText variant="cardTitle" role="heading" text={entry.name} terms={terms} />
      <HighlightedText text={entry.definition} terms={terms} />
      <View style={styles.links}>
        {entry.sectionRefs.map((sectionId) => (
          <SectionLink key={sectionId} sectionId={sectionId} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm, marginBottom: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
