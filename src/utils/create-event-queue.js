/** Delivers events to one listener, and holds those that arrive before it subscribes. */
export function createEventQueue() {
  const pendingEvents = [];
  let listener = null;

  return {
    emitEvent(event) {
      if (listener) {
        listener(event);
      } else {
        pendingEvents.push(event);
      }
    },

    subscribe(onEvent) {
      listener = onEvent;
      pendingEvents.splice(0).forEach((event) => onEvent(event));

      return () => {
        listener = null;
      };
    },
  };
}
