import type { Network } from '../../src/platform/network';

type OnlineStateListener = (isOnline: boolean) => void;

export class FakeNetwork implements Network {
  private isOnline = true;
  private readonly listeners = new Set<OnlineStateListener>();

  subscribeToOnlineState(listener: OnlineStateListener): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
