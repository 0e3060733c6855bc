import { copySqliteFiles, spawnExpo } from './expoCli';

const PORT = 8081;

copySqliteFiles();
console.log(`Keepist preview: http://localhost:${PORT} (the first load takes about a minute)`);
spawnExpo('start', ['--web', '--localhost', '--port', String(PORT)]).once('exit', exitCode => {
  process.exitCode = exitCode ?? 1;
});
