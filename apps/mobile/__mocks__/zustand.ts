import type * as Zustand from 'zustand';

import { storeResetters } from '../test/storeResetters';

const actualZustand = jest.requireActual<typeof Zustand>('zustand');

export const { createStore, useStore } = actualZustand;

/** Registers each module-level store, so that a simulated launch starts from its initial state. */
export function create<State>(
  initializer: Zustand.StateCreator<State>,
): Zustand.UseBoundStore<Zustand.StoreApi<State>> {
  const store = actualZustand.create(initializer);
  storeResetters.add(() => store.setState(store.getInitialState(), true));
  return store;
}
