import type { Quote } from '@portico/content';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { QuoteListItem } from './QuoteListItem';

const REMOVE_SWIPE_DISTANCE = 96;

interface SavedQuoteListItemProps {
  quote: Quote;
  onRemove: () => void;
}

export function SavedQuoteListItem({ quote, onRemove }: SavedQuoteListItemProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Swipeable
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.underlay}>
          <Icon icon={BookmarkX} color="onAccent" size={iconSize.lg} />
        </View>
      )}
    >
      <QuoteListItem
        quote={quote}
        cornerAction={
          <IconButton
            icon={BookmarkX}
            color="textSecondary"
            label={t('explore.saved.remove', { reference: quote.sectionRef })}
            onPress={onRemove}
          />
        }
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: radius.card },
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.dangerFill,
  },
}));
