import { useSyncExternalStore } from 'react';

import { ControlGroup } from './control-elements';

export function SpeechControls({ services: { speechSynthesizer } }) {
  const texts = useSyncExternalStore(speechSynthesizer.subscribeToSpokenTexts, speechSynthesizer.getSpokenTexts);

  return (
    <ControlGroup title="Spoken text">
      <output>{texts.at(-1) ?? 'Nothing spoken yet'}</output>
    </ControlGroup>
  );
}
