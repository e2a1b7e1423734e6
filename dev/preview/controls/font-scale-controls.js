import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const FONT_SCALES = [1, 1.25, 1.5, 2];

export function FontScaleControls({ fontScale }) {
  const currentScale = useSyncExternalStore(fontScale.subscribe, fontScale.getValue);
  const buttons = FONT_SCALES.map((scale) => ({
    isSelected: scale === currentScale,
    label: `${scale * 100}%`,
    onClick: () => fontScale.setValue(scale),
  }));

  return (
    <ControlGroup title="Text size">
      <ButtonRow buttons={buttons} />
    </ControlGroup>
  );
}
