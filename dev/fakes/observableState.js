/** Returns the controllable state of a fake. Tests and the preview's panel update it; the preview keeps it across reloads as JSON. */
export function createObservableState(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  function update(patch) {
    const previousValue = value;
    value = {...value, ...patch};
    listeners.forEach(listener => listener(value, previousValue));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /** Calls `listener` with the new value of `key` each time it changes. */
  function subscribeToKey(key, listener) {
    return subscribe((currentValue, previousValue) => {
      if (currentValue[key] !== previousValue[key]) {
        listener(currentValue[key]);
      }
    });
  }

  return {getValue: () => value, update, subscribe, subscribeToKey};
}
