export const clampToRange = (value, { min, max }) => Math.min(Math.max(value, min), max);
