import { formatPlaybackTime } from '@portico/core';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../../../components/RadioList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePlaybackState, usePodcastServices } from '../hooks/usePodcastServices';
import { PlayerOptionButton } from './PlayerOptionButton';

/** Playback stops after one episode, which lasts about six minutes. */
const DURATIONS_MINUTES = [1, 2, 3, 5];

export function SleepTimerButton(): ReactElement {
  const { t } = useTranslation();
  const { playbackController } = usePodcastServices();
  const sleepTimer = usePlaybackState((state) => state.sleepTimer);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('podcast.sleepTimer.title');
  const time = sleepTimer && formatPlaybackTime(Math.ceil(sleepTimer.remainingSec));
  const options = [
    { value: null, label: t('podcast.sleepTimer.off') },
    ...DURATIONS_MINUTES.map((count) => ({
      value: count,
      label: t('podcast.sleepTimer.minutes', { count }),
    })),
  ];

  function selectDuration(durationMinutes: number | null): void {
    playbackController.setSleepTimer(durationMinutes);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PlayerOptionButton
        label={time ? t('podcast.sleepTimer.activeLabel', { time }) : title}
        content={time ?? Moon}
        isHighlighted={sleepTimer !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <Text variant="secondary" color="textSecondary">
          {t('podcast.sleepTimer.help')}
        </Text>
        <RadioList
          options={options}
          value={sleepTimer?.durationMinutes ?? null}
          onChange={selectDuration}
        />
      </Sheet>
    </>
  );
}
