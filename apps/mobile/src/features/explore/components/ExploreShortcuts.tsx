import Bookmark from 'lucide-react-native/icons/bookmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../../components/EqualColumns';
import { GradientTile } from '../../../components/GradientTile';
import { useStackNavigation } from '../../../navigation/routes';
import { useSavedQuotesQuery } from '../hooks/useSavedQuotesQuery';

export function ExploreShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const savedCount = useSavedQuotesQuery().length;
  return (
    <EqualColumns>
      <GradientTile
        gradient="citadel"
        icon={ScrollText}
        title={t('explore.teachings')}
        description={t('explore.teachingsHint')}
        onPress={() => navigation.navigate('Teachings')}
      />
      <GradientTile
        gradient="prompt"
        icon={Bookmark}
        title={t('explore.saved.title')}
        description={t('explore.quoteCount', { count: savedCount })}
        onPress={() => navigation.navigate('Saved')}
      />
    </EqualColumns>
  );
}
