/** Starting points for a brand kit. Any other colour can be typed. */
export const BRAND_PRESETS = {
  Red: '#dc2626',
  Orange: '#ea580c',
  Yellow: '#facc15',
  Green: '#15803d',
  Teal: '#0f766e',
  Blue: '#1d4ed8',
  Violet: '#7c3aed',
  Pink: '#be185d',
  Brown: '#78350f',
  Ink: '#0f172a',
};

/** Black or white, whichever WCAG's luminance favours. One of them always has a contrast above 4.5. */
export function inkOn(color: string): string {
  const luminance = [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
  return luminance > 0.179 ? '#000000' : '#ffffff';
}
