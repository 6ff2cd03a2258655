// A phone draws its own focus ring, and Screen keeps its fields in view.
export const focus = {};
