import { selectSupportedLanguage } from '@portico/core';

import type { DeviceLocale } from '../../src/platform/deviceLocale';

export function readPreviewLocale(): DeviceLocale {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    language: selectSupportedLanguage(navigator.language.slice(0, 2)),
    uses24HourClock: !hour12,
    firstWeekday: 0,
  };
}
