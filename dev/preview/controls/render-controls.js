import { createRoot } from 'react-dom/client';

import { CONTROL_GROUPS } from './control-groups';

/** Renders the controls into the wide layout around this frame. At phone width there is no such layout. */
export function renderControls(preview) {
  const panel = window.parent.document.getElementById('controls');

  if (panel) {
    // The panel outlives a reload of this frame, so each load renders into a new container.
    const container = panel.ownerDocument.createElement('div');

    panel.replaceChildren(container);
    createRoot(container).render(CONTROL_GROUPS.map((Group, index) => <Group key={index} {...preview} />));
  }
}
