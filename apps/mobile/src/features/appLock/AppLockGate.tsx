import type { PropsWithChildren, ReactElement } from 'react';

import { AppCoverContext, CoverableView } from '../../components/CoverableView';
import { LockCover } from './components/LockCover';
import { useAppLock } from './hooks/useAppLock';

export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { isLocked, isCovered, requestUnlock } = useAppLock();
  const cover = isCovered ? <LockCover isLocked={isLocked} onUnlockPress={requestUnlock} /> : null;
  return (
    <AppCoverContext value={cover}>
      <CoverableView>{children}</CoverableView>
    </AppCoverContext>
  );
}
