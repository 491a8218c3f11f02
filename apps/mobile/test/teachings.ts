import { openTab, pressButton } from './interactions';

/** Opens a segment of the first principle, starting from any tab. */
export async function openPrinciple(segmentName: 'Learn' | 'Quotes' | 'Practice'): Promise<void> {
  await openTab('Explore');
  await pressButton(/^Teachings/);
  await pressButton(/^The Dichotomy of Control/);
  await openTab(segmentName);
}
