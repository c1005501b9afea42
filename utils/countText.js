/** Formats a non-negative integer with thousands separators. */
export const formatInteger = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** Formats "1 solve" or "1,200 solves". `noun` must have a regular plural. */
export const formatCount = (count, noun) =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
