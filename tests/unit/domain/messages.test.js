import { messageContentSchema, summarizeMessage } from '@bendwell/domain/messages';

const KEY_PREFIX = 'patients/p1/margaret/m1';

test('a text is trimmed, and its absent fields are null', () => {
  expect(messageContentSchema.parse({ kind: 'text', body: ' Hello \n' })).toEqual({
    kind: 'text',
    body: 'Hello',
    mediaKey: null,
    durationSec: null,
  });
});

test('a blank caption is null', () => {
  expect(messageContentSchema.parse({ kind: 'photo', body: ' ', mediaKey: `${KEY_PREFIX}.jpg` }).body).toBeNull();
});

test.each([
  ['a blank text', { kind: 'text', body: ' \n' }],
  ['4,001 characters', { kind: 'text', body: 'a'.repeat(4001) }],
  ['2,001 emoji, which the rules count twice', { kind: 'text', body: '🙂'.repeat(2001) }],
  ['a photo without a file', { kind: 'photo' }],
  ['a video of 61 s', { kind: 'video', mediaKey: `${KEY_PREFIX}.mp4`, durationSec: 61 }],
  ['a recording of 121 s', { kind: 'voice', mediaKey: `${KEY_PREFIX}.m4a`, durationSec: 121 }],
])('refuses %s', (description, content) => {
  expect(messageContentSchema.safeParse(content).success).toBe(false);
});

test('a preview is one line', () => {
  expect(summarizeMessage({ body: 'Hello.\n\nIs this normal?' }).preview).toBe('Hello. Is this normal?');
});

test('a preview ends between characters', () => {
  expect(summarizeMessage({ body: `a${'🙂'.repeat(200)}` }).preview).toBe(`a${'🙂'.repeat(119)}`);
});
