import { createContext, use } from 'react';

export const InFrontContext = createContext(true);

/** Whether the screen is uncovered. It changes a frame after the move, which it must not hold up. */
export const useInFront = () => use(InFrontContext);
