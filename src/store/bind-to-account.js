import { selectAuthUserId } from '@/store/connection-slice';

/** Wraps an asynchronous thunk so that whatever it dispatches after the account has changed is dropped. */
export const bindToAccount = (thunk) => (dispatch, getState, services) => {
  const getAccountId = () => getState().session.user?.id ?? selectAuthUserId(getState());
  const accountId = getAccountId();
  const dispatchForAccount = (action) => (getAccountId() === accountId ? dispatch(action) : undefined);

  return thunk(dispatchForAccount, getState, services);
};
