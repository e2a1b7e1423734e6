import { createObservableValue } from './observable-value';

const LOCAL_METHOD_NAMES = ['reconnectListeners', 'signOut', 'subscribeToUserId'];

// The codes that the SDKs give a failed request. The lite SDK, behind every other method, gives "unknown".
const ERROR_CODES_BY_METHOD = {
  callFunction: 'functions/internal',
  refreshToken: 'auth/network-request-failed',
  sendPasswordReset: 'auth/network-request-failed',
  signIn: 'auth/network-request-failed',
};

const createError = (code = 'unknown') => Object.assign(new Error(`Simulated failure with code "${code}"`), { code });

/**
 * Wraps the `firebase` service so that requests fail and listeners stop while networkMonitor is offline.
 * setFault({ kind: 'stall' | 'error', pattern }) affects calls whose function name, path or query matches the
 * regular expression source `pattern`, or all calls without one. setFault(null) ends the fault.
 */
export function createSimulatedConnection({ firebase, networkMonitor }) {
  const fault = createObservableValue(null);
  const pendingOperations = new Set();

  function getState(target) {
    const { kind = 'connected', pattern = '' } = fault.getValue() ?? {};

    if (!networkMonitor.isOnline()) {
      return 'offline';
    }

    return new RegExp(pattern).test(JSON.stringify(target)) ? kind : 'connected';
  }

  const waitForFaultChange = () =>
    new Promise((resolve) => {
      const unsubscribe = fault.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });

  async function sendRequest(methodName, args) {
    while (getState(args[0]) === 'stall') {
      await waitForFaultChange();
    }

    if (getState(args[0]) !== 'connected') {
      throw createError(ERROR_CODES_BY_METHOD[methodName]);
    }

    const request = firebase[methodName](...args);

    pendingOperations.add(request);
    return request.finally(() => pendingOperations.delete(request));
  }

  function openListener(query, onDocuments, onError) {
    const operation = Symbol('first snapshot');
    const wrapCallback = (callback) => (value) => {
      pendingOperations.delete(operation);
      callback(value);
    };

    pendingOperations.add(operation);
    return wrapCallback(firebase.subscribeToDocuments(query, wrapCallback(onDocuments), wrapCallback(onError)));
  }

  function subscribeToDocuments(query, onDocuments, onError) {
    let closeListener;

    function applyState() {
      closeListener?.();
      closeListener = undefined;

      if (getState(query) === 'connected') {
        closeListener = openListener(query, onDocuments, onError);
      } else if (getState(query) === 'error') {
        const timer = setTimeout(() => onError(createError('internal')));

        closeListener = () => clearTimeout(timer);
      }
    }

    // networkMonitor.subscribe makes the first call to applyState.
    const subscriptions = [fault.subscribe(applyState), networkMonitor.subscribe(applyState)];

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      closeListener?.();
    };
  }

  const requestEntries = Object.keys(firebase)
    .filter((methodName) => !LOCAL_METHOD_NAMES.includes(methodName))
    .map((methodName) => [methodName, (...args) => sendRequest(methodName, args)]);

  return {
    firebase: { ...firebase, ...Object.fromEntries(requestEntries), subscribeToDocuments },
    getFault: fault.getValue,
    /** True when no request is in flight and no listener awaits its first snapshot. */
    isIdle: () => pendingOperations.size === 0,
    setFault: fault.setValue,
    subscribeToFault: fault.subscribe,
  };
}
