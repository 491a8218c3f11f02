import type { PushGateway } from '../src/platform/pushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export class FakePushGateway implements PushGateway {
  register(): Promise<string | null> {
    return Promise.resolve(FAKE_PUSH_TOKEN);
  }

  unregister(): Promise<void> {
    return Promise.resolve();
  }
}
