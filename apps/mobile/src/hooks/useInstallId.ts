import { INSTALL_ID } from '../db/identityRepository';
import { useDeviceValue } from './useDeviceValue';

export function useInstallId(): string {
  const [installId] = useDeviceValue(INSTALL_ID);
  return installId;
}
