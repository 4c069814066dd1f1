export type Unsubscribe = () => void;

/** A value that changes over time. A zustand store satisfies this type. */
export type StateSource<State> = {
  getState: () => State;
  subscribe: (listener: (state: State, previousState: State) => void) => Unsubscribe;
};
