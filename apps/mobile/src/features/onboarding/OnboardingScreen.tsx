import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AccountChoice } from './components/AccountChoice';
import { LanguageStep } from './components/LanguageStep';
import { PermissionStep } from './components/PermissionStep';
import { ReminderStep } from './components/ReminderStep';

const STEPS = [LanguageStep, ReminderStep, PermissionStep];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(Math.max(stepIndex - 1, 0));
        return stepIndex > 0;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.backButton}>
          {stepIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
        </View>
        <View style={styles.progress}>
          {Step && (
            <ProgressBar
              label={t('onboarding.step', { step: stepIndex + 1, stepCount: STEPS.length })}
              fraction={(stepIndex + 1) / STEPS.length}
            />
          )}
        </View>
      </View>
      {Step ? <Step onComplete={() => setStepIndex(stepIndex + 1)} /> : <AccountChoice />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  backButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  progress: { flex: 1, marginLeft: spacing.xxl, marginRight: MIN_TOUCH_TARGET + spacing.xxl },
});
