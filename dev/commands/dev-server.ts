import { closeOnSignal, runCommand } from '@tabelou/server/core/run-command';
import { formatAddresses } from '../server/addresses';
import { readDevSettings, startDevServer } from '../server/start-dev-server';

runCommand(async () => {
  const server = await startDevServer(readDevSettings(process.env));
  closeOnSignal(server.close);
  console.log(formatAddresses(server));
});
