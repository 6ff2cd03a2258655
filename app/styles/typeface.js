// Phones draw what a font lacks, such as other scripts, in the system's own.
export const typeface = (name) => name;
