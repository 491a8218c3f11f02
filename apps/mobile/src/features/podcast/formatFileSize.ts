import type { TFunction } from 'i18next';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  return t('podcast.downloads.size', { megabytes: sizeBytes / BYTES_PER_MEGABYTE });
}
