import { useSyncExternalStore } from 'react';

import { ButtonRow, ControlGroup } from './control-elements';

const LABELS_BY_MODE = { normal: 'Normal', slow: 'Slow', fail: 'Fail', refuse: 'Refuse' };

const LABELS_BY_RESULT = {
  sample: 'Sample',
  tooLong: 'Too long',
  tooLarge: 'Too large',
  unsupported: 'Wrong type',
  cancelled: 'Cancelled',
  failed: 'Error',
};

const createButtons = (labelsByValue, selectedValue, onSelect) =>
  Object.entries(labelsByValue).map(([value, label]) => ({
    isSelected: value === selectedValue,
    label,
    onClick: () => onSelect(value),
  }));

export function MediaStoreControls({ services: { mediaStore } }) {
  const mode = useSyncExternalStore(mediaStore.subscribeToMode, mediaStore.getMode);

  return (
    <ControlGroup hint="Applies to this phone’s next uploads and downloads." title="Media store">
      <ButtonRow buttons={createButtons(LABELS_BY_MODE, mode, mediaStore.setMode)} />
    </ControlGroup>
  );
}

export function MediaPickerControls({ services: { mediaPicker } }) {
  const result = useSyncExternalStore(mediaPicker.subscribeToResult, mediaPicker.getResult);

  return (
    <ControlGroup hint="What the camera or the photo library returns next." title="Media picker">
      <ButtonRow buttons={createButtons(LABELS_BY_RESULT, result, mediaPicker.setResult)} />
    </ControlGroup>
  );
}
