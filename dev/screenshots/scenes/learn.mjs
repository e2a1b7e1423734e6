import { createOverrideScene } from '../override-documents.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const LEARN_TAB = ['Learn', 'tab'];
const LONG_TEXT = {
  resources: {
    title: 'Getting in and out of a car, a bath or a low bed safely during the first six weeks after your surgery',
    topic: 'Getting about outside the home',
    publishedAt: Date.now(),
  },
};

const overrideScenes = [
  { name: 'list-empty', overrides: { resources: null }, steps: pressInOrder(LEARN_TAB) },
  { name: 'list-long-text', overrides: LONG_TEXT, steps: pressInOrder(LEARN_TAB) },
  { name: 'article-long-text', overrides: LONG_TEXT, steps: pressInOrder(LEARN_TAB, 'Getting in and out') },
].map((scene) => createOverrideScene({ ...scene, login: 'patient' }));

export const scenes = [
  ...overrideScenes,
  { name: 'list', steps: pressInOrder(LEARN_TAB) },
  { name: 'list-family', login: 'family', steps: pressInOrder(LEARN_TAB, ['For family', 'tab']) },
  { name: 'list-loading', fault: { kind: 'stall', pattern: 'resources' }, steps: pressInOrder(LEARN_TAB) },
  { name: 'topic', steps: pressInOrder(LEARN_TAB, ['Moving', 'tab']) },
  { name: 'article', steps: pressInOrder(LEARN_TAB, 'Easing swelling') },
  { name: 'article-video', steps: pressInOrder(LEARN_TAB, 'Getting up from a chair') },
  {
    name: 'article-offline',
    async steps({ pressControl, setOnline }) {
      await pressControl(...LEARN_TAB);
      await pressControl('six-week check');
      await setOnline(false);
    },
  },
].map((scene) => ({ login: 'patient', ...scene }));
