/** A value that changes outside React, in the shape that `useSyncExternalStore` takes. */
export interface ReadonlyStore<State> {
  getState(): State;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
  };
}

/** Resolves as soon as the state of `store` is true. */
export function waitUntilTrue(store: ReadonlyStore<boolean>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfTrue);
    function resolveIfTrue(): void {
      if (!store.getState()) return;
      unsubscribe();
      resolve();
    }
    resolveIfTrue();
  });
}
