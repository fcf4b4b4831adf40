import fc from 'fast-check';

export const anyNumberBetween = (min, max) =>
  fc.double({min, max, noNaN: true});
