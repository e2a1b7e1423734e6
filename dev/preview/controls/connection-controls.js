import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const MODES = [
  { fault: null, isOnline: true, label: 'Online' },
  { fault: null, isOnline: false, label: 'Offline' },
  { fault: { kind: 'stall' }, isOnline: true, label: 'No response' },
  { fault: { kind: 'error' }, isOnline: true, label: 'Server error' },
];

export function ConnectionControls({ connection, services: { networkMonitor } }) {
  const isOnline = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  const fault = useSyncExternalStore(connection.subscribeToFault, connection.getFault);

  const buttons = MODES.map((mode) => ({
    isSelected: mode.isOnline === isOnline && mode.fault?.kind === fault?.kind,
    label: mode.label,
    onClick() {
      networkMonitor.setOnline(mode.isOnline);
      connection.setFault(mode.fault);
    },
  }));

  return (
    <ControlGroup hint="Offline stops every request and listener, and lasts through a restart." title="Connection">
      <ButtonRow buttons={buttons} />
    </ControlGroup>
  );
}
