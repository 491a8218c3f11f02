import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookA from 'lucide-react-native/icons/book-a';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useStackNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { type ContentsProps, ContentsSheet } from './ContentsSheet';
import { TextSizeSheet } from './TextSizeSheet';

export function ReaderToolbar(contentsProps: ContentsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [visibleSheet, setVisibleSheet] = useState<'contents' | 'textSize' | null>(null);

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={List}
        label={t('library.contents.title')}
        onPress={() => setVisibleSheet('contents')}
      />
      <IconButton
        icon={ALargeSmall}
        label={t('library.textSize.title')}
        onPress={() => setVisibleSheet('textSize')}
      />
      <IconButton
        icon={BookA}
        label={t('library.glossary.title')}
        onPress={() => navigation.navigate('Glossary')}
      />
      <ContentsSheet
        {...contentsProps}
        isVisible={visibleSheet === 'contents'}
        onClose={closeSheet}
      />
      <TextSizeSheet isVisible={visibleSheet === 'textSize'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', marginRight: -spacing.xs } });
