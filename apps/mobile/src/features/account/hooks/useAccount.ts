import { ACCOUNT, type Account } from '../../../db/identityRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';

/** Returns null for a guest. */
export function useAccount(): Account | null {
  const [account] = useDeviceValue(ACCOUNT);
  return account;
}
