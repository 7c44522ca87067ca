/** A three-quarter ring around a check mark, centred in a 100 × 100 view box. */
export const LOGO_SHAPE = {
  ringRadius: 27,
  ringWidth: 8.5,
  trackOpacity: 0.3,
  arcPath: "M50 23 A27 27 0 1 1 23 50",
  checkWidth: 7,
  checkPath: "M40 50.5 L47.5 58 L61 43.5",
} as const;
