// The column headings that several tables share. `p95` is always the better end.

// prettier-ignore
export const DECILES_AND_TAILS = [
  'p5', 'p10', 'p20', 'p30', 'p40', 'p50', 'p60', 'p70', 'p80', 'p90', 'p95',
] as const;

// prettier-ignore
export const EVERY_FIFTH_PERCENTILE = [
  'p5', 'p10', 'p15', 'p20', 'p25', 'p30', 'p35', 'p40', 'p45', 'p50',
  'p55', 'p60', 'p65', 'p70', 'p75', 'p80', 'p85', 'p90', 'p95',
] as const;

// prettier-ignore
export const PAPS_COLUMNS = [
  'school_year', 'grade4_min', 'grade3_min', 'grade2_min', 'grade1_min',
] as const;
