import { text } from 'node:stream/consumers';

import askPassword from '@inquirer/password';
import { Option, program } from 'commander';

import { oneTimeLink } from '@unbolt/data/auth/links';
import { Problem } from '@unbolt/data/Problem';
import { type Role, roles } from '@unbolt/data/rights';

import { backUp } from '../lib/backup/backUp';
import { restore } from '../lib/backup/restore';
import { checkDatabase } from '../lib/check/checkDatabase';
import { connectDatabase, type Database } from '../lib/database/connect';
import { migrate } from '../lib/database/migrate';
import { secretFor } from '../lib/features/auth/links';
import { startReset } from '../lib/features/auth/resets';
import { findUser } from '../lib/features/auth/users';
import { createCompany } from '../lib/features/companies/createCompany';
import { addMember } from '../lib/features/companies/members';
import { loadSecretKey, readSettings } from '../lib/settings';
import { exitOnSetupError, SetupError } from '../lib/SetupError';
import { importCommand, type ImportOptions, runImport } from './importCommand';

const withDatabase =
  <Options>(
    run: (database: Database, options: Options) => Promise<void>,
    { migrates = true } = {},
  ) =>
  async (options: Options) => {
    const database = await connectDatabase(
      readSettings(process.env).DATABASE_URL,
    );
    try {
      if (migrates) await migrate(database);
      await run(database, options);
    } catch (error) {
      throw error instanceof Problem ? new SetupError(error.message) : error;
    } finally {
      await database.close();
    }
  };

async function passwordFor(database: Database, login: string) {
  if (await findUser(database.sql, login)) {
    console.log(`${login} has an account already and keeps its password.`);
    return undefined;
  }
  return process.stdin.isTTY
    ? askPassword({ message: `Password for ${login}:`, mask: true })
    : (await text(process.stdin)).split(/\r?\n/)[0];
}

async function requireCompany(database: Database, id: string) {
  await database.sql
    .selectFrom('companies')
    .select('id')
    .where(where => where(where.cast('id', 'text'), '=', id.toLowerCase()))
    .executeTakeFirstOrThrow(
      () => new SetupError(`No company has the id ${id}.`),
    );
}

interface CompanyOptions {
  name: string;
  owner: string;
  ownerName?: string;
  timeZone: string;
  currency: string;
}

program
  .name('npm run admin --')
  .command('create-company')
  .description('make a company with its owner, a warehouse and a cash desk')
  .requiredOption('--name <name>', "the company's name")
  .requiredOption('--owner <login>', "the owner's email or phone")
  .requiredOption('--time-zone <zone>', 'such as Asia/Vladivostok')
  .requiredOption('--currency <code>', 'such as RUB or EUR')
  .option('--owner-name <name>', "the owner's name")
  .option('--warehouse <name>', "the first warehouse's name")
  .option('--desk <name>', "the first cash desk's name")
  .action(
    withDatabase<CompanyOptions>(async (database, options) => {
      const { owner: login, ownerName: name, ...details } = options;
      const owner = {
        login,
        name,
        password: await passwordFor(database, login),
      };
      const member = await createCompany(
        database,
        { ...details, owner },
        new Date(),
      );
      console.log(
        `Made ${member.companyName}. Its id is:\n${member.companyId}`,
      );
    }),
  );

interface MemberOptions {
  company: string;
  login: string;
  role: Role;
}

program
  .command('add-member')
  .description('add a person to a company')
  .requiredOption('--company <id>', "the company's id")
  .requiredOption('--login <login>', "the person's email or phone")
  .addOption(new Option('--role <role>').choices(roles).makeOptionMandatory())
  .option('--name <name>', "the person's name")
  .action(
    withDatabase<MemberOptions>(async (database, { company, ...person }) => {
      await requireCompany(database, company);
      const password = await passwordFor(database, person.login);
      const member = await database.transaction(transaction =>
        addMember(transaction, { ...person, companyId: company, password }),
      );
      console.log(
        `Added ${member.name} to ${member.companyName} as ${member.role}.`,
      );
    }),
  );

program
  .command('reset-password')
  .description("print a one-time link that sets a person's password")
  .requiredOption('--login <login>', "the person's email or phone")
  .action(
    withDatabase<{ login: string }>(async ({ sql }, { login }) => {
      const user = await findUser(sql, login);
      if (!user) throw new SetupError(`Nobody has the login ${login}.`);
      const settings = readSettings(process.env);
      const { HOST, PORT, PUBLIC_URL = `http://${HOST}:${PORT}` } = settings;
      const reset = { userId: user.id, managerId: null };
      const { id } = await startReset(sql, reset, new Date());
      const secret = secretFor(await loadSecretKey(settings), 'reset', id);
      console.log(`Give this to ${login} alone. It works once, for 24 hours:`);
      console.log(oneTimeLink(PUBLIC_URL, 'reset', secret));
    }),
  );

program.addCommand(
  importCommand.action((file: string, options: ImportOptions) =>
    withDatabase(async database => {
      await requireCompany(database, options.company);
      await runImport(database, file, options);
    })(options),
  ),
);

async function check(database: Database) {
  let faults = 0;
  let heading = '';
  await checkDatabase(database, ({ rule, subject, companyId, detail }) => {
    if (rule !== heading) console.log(`${(heading = rule)}:`);
    console.log(`  ${subject} in company ${companyId}: ${detail}`);
    faults++;
  });
  if (faults > 0) throw new SetupError(`Faults found: ${faults}.`);
  console.log('Money and stock add up.');
}

program
  .command('check')
  .description('verify that money and stock add up, changing nothing')
  .action(withDatabase(check, { migrates: false }));

program
  .command('backup')
  .description(
    'copy the database, the files and the made secret key to a new folder',
  )
  .argument('<folder>')
  .action(
    withDatabase<string>(
      async (database, folder) => {
        const { files, lost } = await backUp(
          database,
          readSettings(process.env),
          folder,
        );
        for (const name of lost) console.error(`The store has lost ${name}.`);
        console.log(`Backed up the database to ${folder}. Files: ${files}.`);
      },
      { migrates: false },
    ),
  );

program
  .command('restore')
  .description('put a backup into an empty database and the media store')
  .argument('<folder>')
  .option('--new-secret-key', "go on without the backup's secret key")
  .action((folder: string, options: { newSecretKey?: boolean }) =>
    withDatabase(
      async database => {
        const { files, madeAt } = await restore(
          database,
          readSettings(process.env),
          folder,
          options,
        );
        console.log(`Restored the backup of ${madeAt}. Files: ${files}.`);
      },
      { migrates: false },
    )(options),
  );

await program.parseAsync().catch(exitOnSetupError);
