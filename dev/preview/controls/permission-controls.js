import { useSyncExternalStore } from 'react';

import { ControlGroup } from './control-elements';

const LABELS_BY_NAME = {
  camera: 'Deny camera',
  microphone: 'Deny microphone',
  photoLibrary: 'Deny photo library',
  notifications: 'Deny notifications',
};

export function PermissionControls({ services: { permissions } }) {
  const openCount = useSyncExternalStore(permissions.subscribeToSettingsOpenCount, permissions.getSettingsOpenCount);

  return (
    <ControlGroup
      hint={`These stand in for system settings. Times opened by the app: ${openCount}.`}
      title="Permissions"
    >
      <div className="button-row">
        {Object.keys(LABELS_BY_NAME).map((name) => (
          <PermissionToggle key={name} name={name} permissions={permissions} />
        ))}
      </div>
    </ControlGroup>
  );
}

function PermissionToggle({ name, permissions }) {
  const isDenied = useSyncExternalStore(
    permissions.subscribeToStatuses,
    () => permissions.getStatus(name) === 'denied',
  );

  const handleClick = () => {
    permissions.setStatus(name, isDenied ? 'granted' : 'denied');
    // AppState reports this event as a return to the foreground, as after a visit to system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  return (
    <button aria-pressed={isDenied} type="button" onClick={handleClick}>
      {LABELS_BY_NAME[name]}
    </button>
  );
}
