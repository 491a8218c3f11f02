import type { ApiSession } from './ApiSession';
import { isNoContentStatus } from './httpClient';

export async function deleteRemoteAccount(session: ApiSession): Promise<void> {
  await session.sendRequest({
    method: 'delete',
    url: '/account',
    validateStatus: isNoContentStatus,
  });
}
