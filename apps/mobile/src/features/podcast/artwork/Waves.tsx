import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

const WAVE_CRESTS = 'q12 11 24 0'.repeat(6);

interface WavesProps {
  /** The first crest, from -24 to 0. */
  x: number;
  y: number;
  fill: string;
}

/** Water from `y` to the bottom edge of an artwork. */
export function Waves({ x, y, fill }: WavesProps): ReactElement {
  return <Path d={`M${x} ${y}${WAVE_CRESTS}V120H${x}Z`} fill={fill} />;
}
