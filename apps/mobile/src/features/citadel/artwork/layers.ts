export const ARTWORK_WIDTH = 360;
export const ARTWORK_HEIGHT = 260;

/** The artwork is always drawn on the citadel gradient, so its colors do not follow the theme. */
export const ARTWORK_COLORS = {
  highlight: '#F6DFB6',
  gold: '#D4A574',
  shade: '#A2744F',
  recess: '#4A3143',
  glow: '#F6DFB614',
  outline: '#D4A57459',
  hills: '#1E1B4B59',
  rock: '#161338',
  rockFacet: '#221E55',
  ground: '#100E2B',
};

/** Layers are painted in array order, and the light comes from the left. */
export interface ArtworkLayer {
  /** `outline` strokes the path. Any other color fills it. */
  color: keyof typeof ARTWORK_COLORS;
  /** SVG path data. */
  path: string;
  /** A detail is omitted from the outline of a structure that is not built yet. */
  isDetail?: boolean;
}
