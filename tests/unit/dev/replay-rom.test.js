import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateSamples } from '../../support/knee-samples';

function createRecording(angleDeg) {
  const samples = generateSamples({ 0: 0, 2: 0, 3: angleDeg, 6: angleDeg });

  return { motion: 'flexion', samples: samples.map(({ timestampMs, x, y, z }) => [timestampMs, x, y, z]) };
}

function replayRecordings(recordingsByFile) {
  const directory = mkdtempSync(path.join(tmpdir(), 'recordings-'));

  for (const [file, recording] of Object.entries(recordingsByFile)) {
    writeFileSync(path.join(directory, file), JSON.stringify(recording));
  }

  const result = spawnSync(process.execPath, ['dev/replay-rom/index.mjs', directory], { encoding: 'utf8' });

  rmSync(directory, { recursive: true });

  return result;
}

test('prints one JSON line for each recording', () => {
  const { stdout } = replayRecordings({ 'a.json': createRecording(90), 'b.json': createRecording(170) });

  expect(stdout).toBe('{"file":"a.json","angleDeg":90}\n{"file":"b.json","outcome":"outOfRange"}\n');
});

test('names an invalid file and replays the rest', () => {
  expect(replayRecordings({ 'a.json': { motion: 'twist' }, 'b.json': createRecording(90) })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('a.json'),
    stdout: '{"file":"b.json","angleDeg":90}\n',
  });
});
