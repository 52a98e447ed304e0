import { confirmExpiry, needsExpiryConfirmation } from './billing/entitlement';
import { type CommandContext, type Context, loadContext } from './context';
import { type Db, openDatabase } from './database/database';
import { createSerialQueue } from './database/serial-queue';
import { applyDueRollovers } from './rollover/apply-rollovers';
import type { Services } from './services';

export type Query<Args extends unknown[], Result> = (
  context: Context,
  ...args: Args
) => Promise<Result>;

export type Command<Args extends unknown[], Result> = (
  context: CommandContext,
  ...args: Args
) => Promise<Result>;

/** Work that spans several queries or commands, or waits for the user: an export, a purchase. */
export type Operation<Args extends unknown[], Result> = (
  core: Core,
  ...args: Args
) => Promise<Result>;

export interface Core {
  services: Services;
  /** `query` never writes SQL. The PIN checks use its queue to serialize their attempt counts. */
  runQuery: <Args extends unknown[], Result>(
    query: Query<Args, Result>,
    ...args: Args
  ) => Promise<Result>;
  /** Runs any due rollover and then `command`, in one transaction. */
  runCommand: <Args extends unknown[], Result>(
    command: Command<Args, Result>,
    ...args: Args
  ) => Promise<Result>;
  /** Runs `write` in one transaction, without a rollover. */
  runWrite: <Args extends unknown[]>(
    write: (context: Context, ...args: Args) => Promise<void>,
    ...args: Args
  ) => Promise<void>;
  eraseDatabase: () => Promise<void>;
  close: () => Promise<void>;
}

async function loadRolledOverContext(db: Db, services: Services): Promise<Context> {
  let context = await loadContext(db, services);
  if (context.balanceDay === context.today) {
    return context;
  }
  if (needsExpiryConfirmation(context)) {
    await confirmExpiry(context);
    context = await loadContext(db, services);
  }
  await applyDueRollovers(context);
  return { ...context, balanceDay: context.today };
}

export async function openCore(services: Services): Promise<Core> {
  const database = await openDatabase(services.sqlStorage);
  // Effects run in commit order, or a slow Start could schedule an alert after Pause cancelled it.
  const enqueueEffect = createSerialQueue();

  return {
    services,
    runQuery: (query, ...args) =>
      database.read(async (db) => query(await loadContext(db, services), ...args)),
    runCommand: async (command, ...args) => {
      const effects: (() => Promise<void>)[] = [];
      const result = await database.transact(async (db) => {
        const context = await loadRolledOverContext(db, services);
        return command({ ...context, afterCommit: (effect) => effects.push(effect) }, ...args);
      });
      await Promise.all(effects.map((effect) => enqueueEffect(effect)));
      return result;
    },
    runWrite: (write, ...args) =>
      database.transact(async (db) => write(await loadContext(db, services), ...args)),
    eraseDatabase: () => database.erase(),
    close: () => database.close(),
  };
}
