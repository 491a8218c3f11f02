import type { AuthenticationOutcome, DeviceSecurity } from '../../src/platform/deviceSecurity';

export class FakeDeviceSecurity implements DeviceSecurity {
  outcome: AuthenticationOutcome = 'succeeded';
  isSwitcherProtected = false;

  authenticateUser(): Promise<AuthenticationOutcome> {
    return Promise.resolve(this.outcome);
  }

  setSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isSwitcherProtected = isEnabled;
    return Promise.resolve();
  }
}
