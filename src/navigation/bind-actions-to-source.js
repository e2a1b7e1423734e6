const LEAVING_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/**
 * Overrides a stack router, which applies these actions to the top screen, whichever screen dispatched them.
 * A second press, or a request that ends after its form was left, would then close another screen.
 */
export const bindActionsToSource = (stackRouter) => ({
  getStateForAction(state, action, options) {
    if (!action.source || !LEAVING_ACTION_TYPES.includes(action.type)) {
      return stackRouter.getStateForAction(state, action, options);
    }

    const isSourceOpen = state.routes.some((route) => route.key === action.source);

    return isSourceOpen ? stackRouter.getStateForAction(state, { ...action, target: state.key }, options) : state;
  },
});
