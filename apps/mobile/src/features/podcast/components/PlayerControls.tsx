import type { Episode } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { PlayButton } from './PlayButton';
import { RateButton } from './RateButton';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';
import { SleepTimerButton } from './SleepTimerButton';

export function PlayerControls({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Scrubber episode={episode} />
      <View style={styles.buttons}>
        <RateButton />
        <SkipButton episode={episode} direction="back" />
        <PlayButton episode={episode} size="large" />
        <SkipButton episode={episode} direction="forward" />
        <SleepTimerButton />
      </View>
      <Text variant="secondary" color="textSecondary" align="center" style={styles.disclosure}>
        {t('podcast.syntheticVoice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  disclosure: { marginVertical: spacing.sm },
});
