import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { TAB_ROLE } from '../src/components/tabRole';
import { flushUpdates } from './clock';

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl(TAB_ROLE, name);
}

/** Replaces the text of the input with the accessible name `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
