/**
 * Gives `can(move, role, state)` for a table of moves. Each move is `{ by, from, to }`: the role
 * that makes it, the states it can be made in, and the status that it leaves.
 */
export const movesAllowedBy = (moves) => (move, role, state) =>
  moves[move].by === role && moves[move].from.includes(state);
