import { pressInOrder } from '../press-in-order.mjs';

const LEARN_TAB = ['Learn', 'tab'];

export const scenes = [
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
