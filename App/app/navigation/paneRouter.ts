import {
  CommonActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';

type State = StackNavigationState<ParamListBase>;

/** A screen, or the pane that one of its parameters holds open. */
interface Step {
  key: string;
  pane?: string;
}

const stepsOf = (state: State) => (state.history ?? []) as Step[];

/** Lists each screen, followed by those of its panes that are still open. */
const withHistory = (state: State, opened: Step[]): State => ({
  ...state,
  history: state.routes.flatMap(({ key, params = {} }): Step[] => [
    { key },
    ...Object.entries(params).flatMap(([pane, id]) =>
      id && opened.some(step => step.key === key && step.pane === pane)
        ? { key, pane }
        : [],
    ),
  ]),
});

/**
 * Makes `openPane` a step that Back undoes. The browser's history follows the
 * length of a navigator's `history`, as it does for React Navigation's drawer.
 */
export function paneRouter<Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getInitialState: options => withHistory(stack.getInitialState(options), []),

    getRehydratedState(partial, options) {
      const state = stack.getRehydratedState(partial, options);
      return state.history ? state : withHistory(state, []);
    },

    getStateForAction(state, action, options) {
      const steps = stepsOf(state);
      const closing = action.type === 'GO_BACK' && steps.at(-1)?.pane;
      const next = stack.getStateForAction(
        state,
        closing
          ? (CommonActions.setParams({ [closing]: undefined }) as Action)
          : action,
        options,
      );
      if (next?.stale !== false) return next;
      const { source: key, pane } = action as Action & Pick<Step, 'pane'>;
      return withHistory(next, [
        ...stepsOf(next),
        ...(key && pane ? [{ key, pane }] : []),
      ]);
    },
  };
}
