import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const LABELS_BY_SCENARIO = {
  connected: 'Two people',
  threePeople: 'Three people',
  fourPeople: 'Four people',
  waiting: 'Alone',
  connecting: 'Connecting',
  reconnecting: 'Reconnecting',
  failed: 'Fail',
};

export function CallControls({ services: { callService } }) {
  const selectedScenario = useSyncExternalStore(callService.subscribeToScenario, callService.getScenario);
  const buttons = Object.entries(LABELS_BY_SCENARIO).map(([scenario, label]) => ({
    isSelected: scenario === selectedScenario,
    label,
    onClick: () => callService.setScenario(scenario),
  }));

  return (
    <ControlGroup hint="A call shows test cards and connects to nobody." title="Video call">
      <ButtonRow buttons={buttons} />
    </ControlGroup>
  );
}
