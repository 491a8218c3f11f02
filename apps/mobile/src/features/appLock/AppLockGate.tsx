import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalsSuspendedContext } from '../../components/ModalsSuspendedContext';
import { LockCover } from './components/LockCover';
import { useAppLock } from './hooks/useAppLock';

/** Covers `children` without unmounting them, so navigation state and typed text survive the lock. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { isLocked, isCovered, requestUnlock } = useAppLock();
  return (
    <ModalsSuspendedContext value={isLocked}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <LockCover isLocked={isLocked} onUnlockPress={requestUnlock} />}
    </ModalsSuspendedContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
