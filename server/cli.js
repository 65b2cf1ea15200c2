import { emailSchema } from '@quadlight/common/schemas/fields.js';
import { staffUserSchema } from '@quadlight/common/schemas/staff.js';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { closeContext, createContext } from './src/createServer.js';
import { createServices } from './src/infrastructure/adapters/createServices.js';
import { parseConfig } from './src/infrastructure/config.js';
import { inviteStaffUser, resetSecondFactor } from './src/staff/users/service.js';

const USAGE = `Usage:
  node server/cli.js create-admin <email> <name>
  node server/cli.js reset-second-factor <email>`;

async function createAdmin(context, email, ...nameWords) {
  const fields = staffUserSchema.parse({ email, name: nameWords.join(' '), role: 'admin' });
  const { record } = await inviteStaffUser(context, null, { ...fields, id: randomUUID() });
  return record.link;
}

// Each command resolves to an account set-up link.
const COMMANDS = new Map([
  ['create-admin', createAdmin],
  ['reset-second-factor', (context, email) => resetSecondFactor(context, emailSchema.parse(email))],
]);

async function main([commandName, ...commandArguments]) {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand || commandArguments.length === 0) {
    throw new Error(USAGE);
  }
  const config = parseConfig(process.env);
  const context = await createContext({
    config,
    services: createServices(config),
    logger: console,
  });
  const { url, expiresAt } = await runCommand(context, ...commandArguments);
  console.log(`Open this link before ${expiresAt.toUTCString()} to set up the account:\n${url}`);
  await closeContext(context);
}

await main(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exit(1);
});
