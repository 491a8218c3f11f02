/** The Portico mark, a pediment on three columns, in a 48 × 48 view box. Fill it even-odd. */
export const MARK_PATH = [
  'M24 4 45 15.5V19H3v-3.5Z',
  'M24 10.4a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6Z',
  'M6.5 21h9v2H14v13h1.5v2h-9v-2H8V23H6.5Z',
  'M19.5 21h9v2H27v13h1.5v2h-9v-2H21V23h-1.5Z',
  'M32.5 21h9v2H40v13h1.5v2h-9v-2H34V23h-1.5Z',
  'M3 40h42v4H3Z',
].join('');
