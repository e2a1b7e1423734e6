// The Functions emulator runs no schedule, so this process runs each scheduled function once a minute.
import { MINUTE_MS } from '@bendwell/domain/time';

import { study } from './index.js';

const schedules = Object.entries(study).filter(([, cloudFunction]) => cloudFunction.__endpoint.scheduleTrigger);

async function runSchedules() {
  const scheduleTime = new Date().toISOString();

  for (const [name, schedule] of schedules) {
    await schedule.run({ scheduleTime }).catch((error) => console.error(`Schedule ${name} failed:`, error));
  }
}

setInterval(runSchedules, MINUTE_MS);
await runSchedules();
