import { ButtonRow, ControlGroup } from './control-elements';

export function DeviceControls({ deviceId }) {
  const buttons = [
    { label: 'Restart the app', onClick: () => location.reload() },
    { label: 'Open another phone', onClick: () => window.open(`/preview.html?device=${Number(deviceId) + 1}`) },
  ];

  return (
    <ControlGroup hint="Each phone has its own sign-in, storage, connection and clock." title={`Phone ${deviceId}`}>
      <ButtonRow buttons={buttons} />
    </ControlGroup>
  );
}
