import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/useLanguage';
import type { RouteProps } from '../../navigation/routes';
import { THEME_PREFERENCE } from '../../theme/ThemeProvider';
import { AccountActions } from '../account/components/AccountActions';
import { AccountCard } from '../account/components/AccountCard';
import { AppLockSettings } from '../appLock/components/AppLockSettings';
import { SubscriptionSettings } from '../subscription/components/SubscriptionSettings';
import { TransferSettings } from '../transfer/components/TransferSettings';
import { LanguageOptions } from './components/LanguageOptions';
import { ReminderSettings } from './components/ReminderSettings';
import { SheetRow } from './components/SheetRow';
import { ThemeOptions } from './components/ThemeOptions';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [themePreference] = useDeviceValue(THEME_PREFERENCE);
  return (
    <StackScreen title={t('settings.title')}>
      <ScreenScrollView>
        <AccountCard />
        <SubscriptionSettings />
        <ListGroup title={t('settings.preferences')}>
          <SheetRow
            icon={Languages}
            title={t('settings.language')}
            value={LANGUAGE_NAMES[language]}
          >
            <LanguageOptions />
          </SheetRow>
          <SheetRow
            icon={Palette}
            title={t('settings.theme')}
            value={t(`settings.themes.${themePreference}`)}
          >
            <ThemeOptions />
          </SheetRow>
        </ListGroup>
        <ReminderSettings />
        <AppLockSettings />
        <TransferSettings />
        <AccountActions />
        <ListGroup title={t('common.appName')}>
          <ListRow
            icon={Info}
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}
