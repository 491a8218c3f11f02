import noop from 'lodash/noop';

import { openExpoDatabase } from './database';

const mockPrepareSync = jest.fn(() => ({
  executeSync: () => ({ changes: 0, lastInsertRowId: 0 }),
}));

jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => ({ prepareSync: mockPrepareSync }) }));

describe('openExpoDatabase', () => {
  it('prepares no new native statement for a second transaction', () => {
    const database = openExpoDatabase();

    database.transaction(noop);
    database.transaction(noop);

    expect(mockPrepareSync.mock.calls).toEqual([['begin'], ['commit']]);
  });
});
