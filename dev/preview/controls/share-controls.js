import { useSyncExternalStore } from 'react';

import { ControlGroup } from './control-elements';

export function ShareControls({ services: { shareSheet } }) {
  const file = useSyncExternalStore(shareSheet.subscribeToSharedFiles, shareSheet.getSharedFiles).at(-1);

  return (
    <ControlGroup title="Share sheet">
      <output>
        {file ? (
          <a download={file.title} href={file.uri}>
            {file.title}
          </a>
        ) : (
          'Nothing shared yet'
        )}
      </output>
    </ControlGroup>
  );
}
