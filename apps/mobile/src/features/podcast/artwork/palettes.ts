/** The colors of one artwork. They do not follow the theme. */
export interface ArtworkPalette {
  skyTop: string;
  skyBottom: string;
  disc: string;
  midtone: string;
  ink: string;
  ivory: string;
}

const ivory = '#FFF6E5';

export const ARTWORK_PALETTES = {
  violet: {
    skyTop: '#3B1A86',
    skyBottom: '#8B46E8',
    disc: '#FFB36B',
    midtone: '#6D28D9',
    ink: '#1C0B45',
    ivory,
  },
  amber: {
    skyTop: '#B4470B',
    skyBottom: '#F09A1A',
    disc: '#FFD66B',
    midtone: '#C2570C',
    ink: '#3A1505',
    ivory,
  },
  teal: {
    skyTop: '#07505A',
    skyBottom: '#1AA6A0',
    disc: '#FFC65C',
    midtone: '#0B7580',
    ink: '#04262E',
    ivory,
  },
  blue: {
    skyTop: '#14307F',
    skyBottom: '#3F8AE8',
    disc: '#FF9F80',
    midtone: '#1F55C0',
    ink: '#0A1745',
    ivory,
  },
  indigo: {
    skyTop: '#17134D',
    skyBottom: '#5145D8',
    disc: '#F5B85A',
    midtone: '#4338CA',
    ink: '#0E0B33',
    ivory,
  },
  magenta: {
    skyTop: '#6E0F45',
    skyBottom: '#D9337A',
    disc: '#FFC46B',
    midtone: '#B0185E',
    ink: '#33061F',
    ivory,
  },
  emerald: {
    skyTop: '#06503C',
    skyBottom: '#19A070',
    disc: '#F7C15C',
    midtone: '#0A7552',
    ink: '#04261C',
    ivory,
  },
  plum: {
    skyTop: '#3A1C66',
    skyBottom: '#E0708F',
    disc: '#FFC2A0',
    midtone: '#6B3590',
    ink: '#1E0E3A',
    ivory,
  },
  olive: {
    skyTop: '#1F3512',
    skyBottom: '#6B8A22',
    disc: '#E3CF55',
    midtone: '#48691A',
    ink: '#111F08',
    ivory,
  },
  slate: {
    skyTop: '#1B3552',
    skyBottom: '#4F8DB0',
    disc: '#FFCB5C',
    midtone: '#2E5F85',
    ink: '#0B1A2C',
    ivory,
  },
  crimson: {
    skyTop: '#5C0C14',
    skyBottom: '#C92A2A',
    disc: '#FFAE57',
    midtone: '#D93A20',
    ink: '#2B050A',
    ivory,
  },
  sunset: {
    skyTop: '#2D1B69',
    skyBottom: '#F2683C',
    disc: '#FFCF70',
    midtone: '#8A2F66',
    ink: '#1A0D33',
    ivory,
  },
} satisfies Record<string, ArtworkPalette>;
