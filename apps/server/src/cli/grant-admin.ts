import { emailSchema } from '@campus/domain';
import * as v from 'valibot';
import { databaseVariablesSchema, parseVariables } from '../configuration.ts';
import { connectDatabase } from '../database/connect-database.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import * as userRepository from '../features/users/user-repository.ts';
import { OperatorError, runEntryPoint } from '../operator-error.ts';

await runEntryPoint(async () => {
  const email = v.safeParse(emailSchema, process.argv[2]);
  if (!email.success) throw new OperatorError('Usage: npm run admin:grant -- EMAIL');

  const database = await connectDatabase(parseVariables(databaseVariablesSchema, process.env).DATABASE_URL);
  await migrateDatabase(database);
  const user = await userRepository.findUserByEmail(database, email.output);
  if (!user) throw new OperatorError(`No account has the e-mail ${email.output}. Sign up in the app first.`);
  await userRepository.updateUser(database, user.id, { isAdmin: true });
  await database.destroy();

  // JSON.stringify escapes terminal control characters in the user's own text.
  const verificationState = user.isEmailVerified ? 'verified' : 'not verified';
  console.log(
    `Granted administrator to ${JSON.stringify(user.fullName)}, student number ${user.studentNumber}, e-mail ${verificationState}.`,
  );
});
