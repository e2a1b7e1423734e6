import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const PRESET_ANGLES_DEG = [0, 8, 90, 170];
const HINT =
  'Keep 0° until the zero is set, then move the slider. For Straighten, pass 6° to lift the phone off the thigh.';

export function MotionControls({ services: { motionSensor } }) {
  const kneeAngleDeg = useSyncExternalStore(motionSensor.subscribeToKneeAngle, motionSensor.getKneeAngle);
  const isAvailable = useSyncExternalStore(motionSensor.subscribeToAvailability, motionSensor.isAvailable);

  const buttons = [
    ...PRESET_ANGLES_DEG.map((angleDeg) => ({
      isSelected: angleDeg === kneeAngleDeg,
      label: `${angleDeg}°`,
      onClick: () => motionSensor.setKneeAngle(angleDeg),
    })),
    { isSelected: !isAvailable, label: 'No sensor', onClick: () => motionSensor.setAvailable(!isAvailable) },
  ];

  return (
    <ControlGroup hint={HINT} title={`Knee angle: ${kneeAngleDeg}°`}>
      <input
        aria-label="Knee angle"
        max={180}
        min={-30}
        style={{ margin: '0 0 8px', width: '100%' }}
        type="range"
        value={kneeAngleDeg}
        onChange={(event) => motionSensor.setKneeAngle(event.target.valueAsNumber)}
      />
      <ButtonRow buttons={buttons} />
    </ControlGroup>
  );
}
