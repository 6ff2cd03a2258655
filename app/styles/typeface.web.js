export const typeface = (name) => `${name}, system-ui, sans-serif`;
