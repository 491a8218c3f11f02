import { defineDeviceValue } from './deviceValueRepository';

export interface Account {
  userId: string;
  email: string;
}

/** The signed-in account, or null for a guest. */
export const ACCOUNT = defineDeviceValue<Account | null>('account', null);

/** The random id of this installation. Set at first launch. */
export const INSTALL_ID = defineDeviceValue('installId', '');
