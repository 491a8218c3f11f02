import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface PaywallState {
  isOpen: boolean;
  /** Runs if premium becomes active before the paywall closes. */
  onGranted?: () => void;
}

export const usePaywallStore = create<PaywallState>(() => ({ isOpen: false }));

export function openPaywall(onGranted?: () => void): void {
  Keyboard.dismiss();
  usePaywallStore.setState({ isOpen: true, onGranted });
}

export function closePaywall(): void {
  usePaywallStore.setState({ isOpen: false, onGranted: undefined });
}
