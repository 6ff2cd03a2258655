/** Another record of the same kind is another screen, with a state of its own. */
export const recordOf = ({ params: { id, jobId, freelancerId } = {} }) =>
  id ?? ([jobId, freelancerId].join('') || undefined);

/**
 * Going to a screen that is already in the stack goes back to it. By default it would be moved to
 * the top, and a native stack stops taking touches once its screens are reordered.
 */
export const returnToOpenScreens = (router) => ({
  getStateForAction(state, action, options) {
    const opens = action.type === 'NAVIGATE' || action.type === 'PUSH';
    const returning = { ...action, type: 'NAVIGATE', payload: { ...action.payload, pop: true } };
    return router.getStateForAction(state, opens ? returning : action, options);
  },
});
