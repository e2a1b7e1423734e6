import moment from 'moment';
import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const HOUR_MS = 3_600_000;
const STEPS = [
  { hourCount: -24, label: '−1 day' },
  { hourCount: -1, label: '−1 hour' },
  { hourCount: 1, label: '+1 hour' },
  { hourCount: 24, label: '+1 day' },
];

export function ClockControls({ services: { clock } }) {
  const offsetMs = useSyncExternalStore(clock.subscribeToOffset, clock.getOffset);
  const buttons = [
    ...STEPS.map(({ hourCount, label }) => ({ label, onClick: () => clock.advanceTime(hourCount * HOUR_MS) })),
    { label: 'Reset', onClick: () => clock.setOffset(0) },
  ];

  return (
    <ControlGroup hint="This moves the phone's clock. The server keeps real time." title="Clock">
      <ButtonRow buttons={buttons} />
      <output>{offsetMs === 0 ? 'Real time' : moment(clock.getTime()).format('[Set to] ddd D MMM, HH:mm')}</output>
    </ControlGroup>
  );
}
