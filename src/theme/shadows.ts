/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 6px rgba(0,0,0,0.03)',
  floating: '0 1px 10px rgba(0,0,0,0.07)',
  raised: '0 4px 16px rgba(0,0,0,0.14)',
};
