import { readDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

describe('readDeviceLocale', () => {
  it('falls back to English for an unsupported language', () => {
    expect(readDeviceLocale().language).toBe('en');
  });

  it('numbers Monday as weekday 1', () => {
    expect(readDeviceLocale().firstWeekday).toBe(1);
  });
});
