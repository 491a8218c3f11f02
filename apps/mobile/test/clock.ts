import { act } from '@testing-library/react-native';

/** Every test starts on fake timers at this instant, a Friday, in UTC. */
export const TEST_NOW = new Date('2027-01-08T09:00:00Z');

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises, query notifications and re-renders complete. */
export async function flushUpdates(): Promise<void> {
  await advanceTime(10);
  await advanceTime(10);
}
