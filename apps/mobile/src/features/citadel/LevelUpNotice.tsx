import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDependencies } from '../../hooks/useDependencies';
import { radius } from '../../theme';
import { getStructure } from './artwork/structures';
import { CitadelArtwork } from './components/CitadelArtwork';
import { useLevelUp } from './hooks/useLevelUp';

export function LevelUpNotice(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const isAnimated = !useReducedMotion();
  const { level, isNoticeVisible, dismissNotice } = useLevelUp();
  const structureId = getStructure(level).id;

  useEffect(() => {
    if (isNoticeVisible) {
      haptics.playSuccess();
    }
  }, [haptics, isNoticeVisible]);

  return (
    <Dialog
      isVisible={isNoticeVisible}
      illustration={
        <CitadelArtwork level={level} borderRadius={radius.banner} isAnimated={isAnimated} />
      }
      title={t('citadel.levelUp', { level, name: t(`citadel.structures.${structureId}.name`) })}
      message={t(`citadel.structures.${structureId}.motto`)}
      onClose={dismissNotice}
    >
      <Button label={t('common.continue')} onPress={dismissNotice} />
    </Dialog>
  );
}
