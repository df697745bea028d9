import { Command } from 'commander';
import { pino } from 'pino';
import { systemClock } from '../core/clock';
import { runUntilStopped } from './runUntilStopped';

export function serveCommand(): Command {
  return new Command('serve')
    .summary('run in production')
    .description('Runs Quick Poll on PostgreSQL with the real services. Lists every setting that is missing or wrong.')
    .action(async () => {
      const { readProduction, whatIsOff } = await import('./productionSettings');
      const production = readProduction();
      const { host, port, logLevel, databaseUrl, settings } = production;
      const [{ assemble }, { openPostgres }] = await Promise.all([import('../assemble'), import('../db/postgres')]);

      const log = pino({ level: logLevel });
      const database = await openPostgres(databaseUrl, 'production');
      const server = await assemble({ settings, database, clock: systemClock, log });
      await server.listen(host, port);
      for (const sentence of whatIsOff(production)) log.info(sentence);
      runUntilStopped({
        onFault: server.onFault,
        async close() {
          log.info('Stopping');
          await server.close();
          await database.close();
        },
      });
    });
}
