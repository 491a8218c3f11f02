import { createContext } from 'react';

/** True while the app is locked. A native modal would otherwise stay above the lock screen. */
export const ModalsSuspendedContext = createContext(false);
