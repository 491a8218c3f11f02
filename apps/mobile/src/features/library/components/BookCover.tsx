import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PorticoMark } from '../../../components/PorticoMark';
import { Text } from '../../../components/Text';
import {
  createThemedStyles,
  fontFamily,
  type GradientName,
  gradients,
  radius,
} from '../../../theme';

const COVERS: readonly { numeral: string; gradient: GradientName }[] = [
  { numeral: 'I', gradient: 'quote' },
  { numeral: 'II', gradient: 'morning' },
  { numeral: 'III', gradient: 'free' },
  { numeral: 'IV', gradient: 'evening' },
  { numeral: 'V', gradient: 'prompt' },
  { numeral: 'VI', gradient: 'quote' },
  { numeral: 'VII', gradient: 'free' },
  { numeral: 'VIII', gradient: 'citadel' },
  { numeral: 'IX', gradient: 'morning' },
  { numeral: 'X', gradient: 'evening' },
  { numeral: 'XI', gradient: 'prompt' },
  { numeral: 'XII', gradient: 'citadel' },
];

interface BookCoverProps {
  bookId: number;
  width: number;
}

/** Decorative: the text beside it names the book. */
export function BookCover({ bookId, width }: BookCoverProps): ReactElement | null {
  const styles = useStyles();
  const cover = COVERS[bookId - 1];
  if (!cover) {
    return null;
  }
  return (
    <LinearGradient
      aria-hidden
      colors={gradients[cover.gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.cover, { width, height: width * 1.4 }]}
    >
      <View style={styles.spine} />
      <View style={[styles.frame, { margin: width * 0.08 }]}>
        <PorticoMark size={width * 0.22} color="onAccentSecondary" />
        <Text
          color="onAccent"
          maxFontSizeMultiplier={1}
          style={[styles.numeral, { fontSize: width * 0.3, lineHeight: width * 0.45 }]}
        >
          {cover.numeral}
        </Text>
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    flexDirection: 'row',
    borderRadius: 3,
    borderTopRightRadius: radius.badge,
    borderBottomRightRadius: radius.badge,
    overflow: 'hidden',
  },
  spine: { width: '8%', backgroundColor: colors.accentPanel },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.accentOutline,
  },
  numeral: { fontFamily: fontFamily.serifBold },
}));
