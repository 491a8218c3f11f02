/** One function per module-level zustand store, which restores its initial state. */
export const storeResetters = new Set<() => void>();
