import { defineDeviceValue } from '../../../db/deviceValueRepository';
import { useDeviceValue } from '../../../hooks/useDeviceValue';

const NORMAL_RATE = 1;
const RATES = [NORMAL_RATE, 1.5, 2];
const PLAYBACK_RATE = defineDeviceValue('playbackRate', NORMAL_RATE);

export function usePlaybackRate(): { rate: number; selectNextRate: () => void } {
  const [rate, setRate] = useDeviceValue(PLAYBACK_RATE);
  return { rate, selectNextRate: () => setRate(RATES[RATES.indexOf(rate) + 1] ?? NORMAL_RATE) };
}
