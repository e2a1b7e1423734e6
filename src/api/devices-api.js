export const registerDevice = (firebase, input) => firebase.callFunction('registerDevice', input);

export const unregisterDevice = (firebase, input) => firebase.callFunction('unregisterDevice', input);
