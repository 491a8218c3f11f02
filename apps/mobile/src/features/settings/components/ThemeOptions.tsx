import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioList } from '../../../components/RadioList';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { radius, THEME_IDS, THEMES_BY_ID } from '../../../theme';
import { THEME_PREFERENCE } from '../../../theme/ThemeProvider';
import { useSystemTheme } from '../../../theme/useSystemTheme';

const THEME_PREFERENCES = ['system', ...THEME_IDS] as const;

export function ThemeOptions(): ReactElement {
  const { t } = useTranslation();
  const systemTheme = useSystemTheme();
  const [preference, setPreference] = useDeviceValue(THEME_PREFERENCE);
  const options = THEME_PREFERENCES.map((value) => {
    const { colors } = value === 'system' ? systemTheme : THEMES_BY_ID[value];
    const illustration = (
      <View
        style={[
          styles.swatch,
          { backgroundColor: colors.background, borderColor: colors.textSecondary },
        ]}
      >
        <View style={[styles.accent, { backgroundColor: colors.primaryText }]} />
      </View>
    );
    return { value, label: t(`settings.themes.${value}`), illustration };
  });
  return <RadioList options={options} value={preference} onChange={setPreference} />;
}

const styles = StyleSheet.create({
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: StyleSheet.hairlineWidth,
  },
  accent: { width: 14, height: 14, borderRadius: radius.full },
});
