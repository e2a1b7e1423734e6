import { createMediaKey, getAttachmentRefusal, getFileRefusal, parseMediaKey } from '@bendwell/domain/media';

describe('media keys', () => {
  it('builds a key from its ids and content type', () => {
    const fields = { scope: 'patients', patientId: 'p1', senderId: 'u1', messageId: 'm1', contentType: 'audio/mp4' };

    expect(createMediaKey(fields)).toBe('patients/p1/u1/m1.m4a');
  });

  it('parses the ids and format of a key', () => {
    expect(parseMediaKey('resources/r1/f1.mov')).toEqual({
      scope: 'resources',
      resourceId: 'r1',
      fileId: 'f1',
      kind: 'video',
      contentType: 'video/quicktime',
      extension: 'mov',
    });
  });

  it.each([
    null,
    '',
    'other/e1/f1.jpg',
    'exercises/f1.jpg',
    'exercises/e1/extra/f1.jpg',
    'exercises//f1.jpg',
    'exercises/../f1.jpg',
    'exercises/%2e%2e/f1.jpg',
    'exercises/e1/f1.jpg?acl',
    'exercises/e1/f1.jpg\n',
    'exercises/e1/f1.html',
    'patients/p1/u1/m1.zip',
  ])('does not parse %j', (key) => {
    expect(parseMediaKey(key)).toBeNull();
  });
});

describe('file limits', () => {
  const VIDEO = { contentType: 'video/mp4', size: 1000, durationSec: 10 };

  it.each([
    ['a video of exactly 100 MB', { size: 100_000_000 }],
    ['a video that overruns 60 s by a fraction', { durationSec: 60.4 }],
    ['a voice message of 120 s', { contentType: 'audio/mp4', durationSec: 120 }],
    ['a photo, which has no duration', { contentType: 'image/jpeg', durationSec: null }],
  ])('accepts %s', (description, fields) => {
    expect(getAttachmentRefusal({ ...VIDEO, ...fields })).toBeNull();
  });

  it.each([
    [{ size: 100_000_001 }, { reason: 'media.tooLarge', maxSizeMb: 100 }],
    [{ durationSec: 61 }, { reason: 'media.tooLong', maxDurationSec: 60 }],
    [{ size: 0 }, { reason: 'media.emptyFile' }],
    [{ contentType: 'image/svg+xml' }, { reason: 'media.unsupportedType' }],
  ])('refuses an attachment with %j', (fields, expectedRefusal) => {
    expect(getAttachmentRefusal({ ...VIDEO, ...fields })).toEqual(expectedRefusal);
  });

  it('does not limit the duration of a library video', () => {
    expect(getFileRefusal({ ...VIDEO, durationSec: 600 })).toBeNull();
  });
});
