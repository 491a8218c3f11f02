let warningSpy: jest.SpyInstance | undefined;

beforeEach(() => {
  warningSpy?.mockRestore();
});

/** Suppresses the log output of a test that provokes a failure. */
export function silenceWarnings(): void {
  warningSpy = jest.spyOn(console, 'warn').mockImplementation();
}
