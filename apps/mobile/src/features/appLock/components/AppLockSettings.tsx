import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { RadioList } from '../../../components/RadioList';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { SheetRow } from '../../settings/components/SheetRow';
import { APP_LOCK_PREFERENCE, LOCK_TIMEOUTS_MINUTES } from '../appLockPreference';
import { useAuthenticationMutation } from '../hooks/useAuthenticationMutation';

export function AppLockSettings(): ReactElement {
  const { t } = useTranslation();
  const [preference, setPreference] = useDeviceValue(APP_LOCK_PREFERENCE);
  // Both directions ask for authentication. Without a device passcode the lock can only be disabled.
  const { mutate: toggleLock } = useAuthenticationMutation((outcome) => {
    if (outcome !== 'failed') {
      setPreference({ ...preference, isEnabled: outcome === 'succeeded' && !preference.isEnabled });
    }
  });

  function formatTimeout(minutes: number): string {
    return minutes === 0 ? t('appLock.immediately') : t('appLock.afterMinutes', { minutes });
  }

  return (
    <ListGroup title={t('appLock.group')}>
      <SwitchRow
        icon={Lock}
        title={t('appLock.title')}
        description={t('appLock.description')}
        isOn={preference.isEnabled}
        onChange={() => toggleLock()}
      />
      {preference.isEnabled && (
        <SheetRow
          icon={Timer}
          title={t('appLock.timeout')}
          value={formatTimeout(preference.timeoutMinutes)}
        >
          <RadioList
            options={LOCK_TIMEOUTS_MINUTES.map((value) => ({ value, label: formatTimeout(value) }))}
            value={preference.timeoutMinutes}
            onChange={(timeoutMinutes) => setPreference({ ...preference, timeoutMinutes })}
          />
        </SheetRow>
      )}
    </ListGroup>
  );
}
