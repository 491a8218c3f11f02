import { type ComponentType, memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ARTWORK_PALETTES, type ArtworkPalette } from './palettes';
import { AuctionScene } from './scenes/AuctionScene';
import { BurningLettersScene } from './scenes/BurningLettersScene';
import { CasketScene } from './scenes/CasketScene';
import { FloodScene } from './scenes/FloodScene';
import { IvoryShouldersScene } from './scenes/IvoryShouldersScene';
import { LionsScene } from './scenes/LionsScene';
import { MountainVillageScene } from './scenes/MountainVillageScene';
import { RainScene } from './scenes/RainScene';
import { SentryScene } from './scenes/SentryScene';
import { TwoEmperorsScene } from './scenes/TwoEmperorsScene';
import { WaterClockScene } from './scenes/WaterClockScene';
import { WaxTabletScene } from './scenes/WaxTabletScene';

interface Artwork {
  /** Draws in a 120 × 120 view box, whose frieze covers everything below y = 105. */
  Scene: ComponentType<ArtworkPalette>;
  palette: ArtworkPalette;
}

const ARTWORKS_BY_EPISODE_NUMBER: Record<number, Artwork> = {
  1: { Scene: WaxTabletScene, palette: ARTWORK_PALETTES.violet },
  2: { Scene: WaterClockScene, palette: ARTWORK_PALETTES.amber },
  3: { Scene: LionsScene, palette: ARTWORK_PALETTES.teal },
  4: { Scene: FloodScene, palette: ARTWORK_PALETTES.blue },
  5: { Scene: IvoryShouldersScene, palette: ARTWORK_PALETTES.indigo },
  6: { Scene: AuctionScene, palette: ARTWORK_PALETTES.magenta },
  7: { Scene: TwoEmperorsScene, palette: ARTWORK_PALETTES.emerald },
  8: { Scene: MountainVillageScene, palette: ARTWORK_PALETTES.plum },
  9: { Scene: CasketScene, palette: ARTWORK_PALETTES.olive },
  10: { Scene: RainScene, palette: ARTWORK_PALETTES.slate },
  11: { Scene: BurningLettersScene, palette: ARTWORK_PALETTES.crimson },
  12: { Scene: SentryScene, palette: ARTWORK_PALETTES.sunset },
};

const CORNER_RADIUS_RATIO = 0.16;
const MEANDER_PATH = `M-4 116${'v-7h7.5v4.5h-4v-2m-3.5 4.5h10'.repeat(13)}`;

interface EpisodeArtworkProps {
  episodeNumber: number;
  size: number;
}

export const EpisodeArtwork = memo(function EpisodeArtwork({
  episodeNumber,
  size,
}: EpisodeArtworkProps): ReactElement | null {
  const gradientId = useId();
  const artwork = ARTWORKS_BY_EPISODE_NUMBER[episodeNumber];
  if (!artwork) {
    return null;
  }
  const { Scene, palette } = artwork;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.skyTop} />
            <Stop offset={0.85} stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={120} height={120} fill={`url(#${gradientId})`} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene {...palette} />
        </G>
        <Path d="M0 105h120v15H0Z" fill={palette.ink} />
        <Path d={MEANDER_PATH} fill="none" stroke={palette.disc} strokeWidth={0.9} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
