// `npm run server` serves. `npm run server -- restored` is run once after restoring a backup.
import {buildApp} from './app.js';
import {startNewEpoch} from './records.js';
import {readSettings} from './settings.js';

const settings = readSettings();
const [command] = process.argv.slice(2);

try {
  if (command && command !== 'restored') throw new Error('The only command is "restored".');
  const app = await buildApp({...settings, logStream: process.stdout});
  if (command) {
    await startNewEpoch(app.db);
    await app.close();
    console.log('Devices will send everything again at their next sync.');
  } else {
    await app.listen({host: settings.host, port: settings.port});
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  }
} catch (error) {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
}
