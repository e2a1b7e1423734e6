import { useState, useSyncExternalStore } from 'react';

import { DEV_PASSWORD, LOGINS } from '../../seed/logins';
import { ButtonRow, ControlGroup } from './control-elements';

export function AccountControls({ auth, services: { firebase } }) {
  const currentEmail = useSyncExternalStore(firebase.subscribeToUserId, () => auth.currentUser?.email);
  const [errorMessage, setErrorMessage] = useState(null);

  function switchAccount(email) {
    setErrorMessage(null);
    firebase.signIn(email, DEV_PASSWORD).catch((error) => setErrorMessage(`Sign-in failed: ${error.code}`));
  }

  const buttons = Object.entries(LOGINS).map(([name, { email }]) => ({
    isSelected: email === currentEmail,
    label: name,
    onClick: () => switchAccount(email),
  }));

  return (
    <ControlGroup hint={`Every test login has the password ${DEV_PASSWORD}.`} title="Account">
      <ButtonRow buttons={buttons} />
      <output>{errorMessage ?? currentEmail ?? 'Signed out'}</output>
    </ControlGroup>
  );
}
