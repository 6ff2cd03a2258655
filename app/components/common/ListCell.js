// A phone reads rows in the order that they stand on screen, so the list's own cell will do.
export const ListCell = undefined;
