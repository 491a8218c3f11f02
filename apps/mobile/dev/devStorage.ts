import { getItem, setItem } from 'expo-secure-store';

/** Where the fakes keep their state between launches. */
export interface DevStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
}

export const secureDevStorage: DevStorage = { getItem, setItem };
