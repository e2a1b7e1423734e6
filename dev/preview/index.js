import { AppRegistry } from 'react-native';

import { App } from '@/app';

import { renderControls } from './controls/render-controls';
import { createPreview } from './create-preview';
import { discardEarlierRun } from './run-id';
import { SimulatedSafeArea } from './simulated-safe-area';

async function startPreview() {
  await discardEarlierRun();

  const preview = createPreview();
  const PreviewApp = () => (
    <SimulatedSafeArea>
      <App services={preview.services} />
    </SimulatedSafeArea>
  );

  AppRegistry.registerComponent('preview', () => PreviewApp);
  AppRegistry.runApplication('preview', { rootTag: document.getElementById('root') });
  renderControls(preview);
  // For the browser console and dev/browser.
  window.bendwell = preview;
}

startPreview();
