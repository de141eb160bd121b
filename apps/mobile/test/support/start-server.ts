import { fork } from 'node:child_process';
import { join } from 'node:path';

/** The server needs its own process, because Jest cannot load its ES modules. */
export default async function startServer() {
  const serverProcess = fork(join(__dirname, 'server.mts'), { execArgv: ['--import', 'tsx'] });
  const testServer = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`server.mts exited with code ${code}`)));
  });

  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER = JSON.stringify(testServer);
}
