import { exerciseSchema } from '@bendwell/domain/exercises';
import { listTopics, resourceSchema } from '@bendwell/domain/resources';

const parseExercise = (fields) =>
  exerciseSchema.safeParse({
    name: 'Bridges',
    instructions: 'Lift your hips.',
    defaultPrescription: { sets: 2, reps: 10, holdSec: 0, timesPerDay: 2 },
    videoKey: null,
    posterKey: null,
    durationSec: null,
    ...fields,
  });

const parseResource = (fields) =>
  resourceSchema.safeParse({
    title: 'Using stairs',
    topic: 'Moving',
    kind: 'education',
    audience: 'both',
    body: 'Hold the rail.',
    mediaKey: null,
    posterKey: null,
    durationSec: null,
    ...fields,
  });

describe('exerciseSchema', () => {
  test('removes typed list markers and blank lines from the steps', () => {
    const { data } = parseExercise({ instructions: '1. Lie down.\r\n\n 2) Lift. \n- 10 seconds is enough.' });

    expect(data.instructions).toBe('Lie down.\nLift.\n10 seconds is enough.');
  });

  test('rejects a photo as the video', () => {
    expect(parseExercise({ videoKey: 'exercises/e1/file.jpg' }).error.issues).toMatchObject([{ path: ['videoKey'] }]);
  });
});

describe('resourceSchema', () => {
  test('normalises the spaces and first letter of a topic', () => {
    expect(parseResource({ topic: '  study   news ' }).data.topic).toBe('Study news');
  });

  test.each([
    ['title', ' '],
    ['topic', ' '],
    ['body', ' '],
    ['body', 'a'.repeat(8001)],
  ])('rejects a %s that is blank or too long (%#)', (fieldName, value) => {
    expect(parseResource({ [fieldName]: value }).error.issues).toMatchObject([{ path: [fieldName] }]);
  });

  test('reports a missing body together with other missing fields', () => {
    const { error } = parseResource({ title: '', topic: '', body: '' });

    expect(error.issues.map((issue) => issue.path[0])).toEqual(['title', 'topic', 'body']);
  });

  test('accepts media in place of a body', () => {
    expect(parseResource({ body: '', mediaKey: 'resources/r1/file.mp4' }).success).toBe(true);
  });

  test('drops the poster and duration when the media is not a video', () => {
    const { data } = parseResource({ posterKey: 'resources/r1/poster.jpg', durationSec: 6 });

    expect(data).toMatchObject({ durationSec: null, posterKey: null });
  });
});

test('listTopics ignores letter case', () => {
  expect(listTopics([{ topic: 'Study News' }, { topic: 'Moving' }, { topic: 'Study news' }])).toEqual([
    'Study news',
    'Moving',
  ]);
});
