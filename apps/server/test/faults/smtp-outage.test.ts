import { expect, test } from 'vitest';
import { createDeployment } from '../production/deployment.ts';
import { signUp, waitForRecipients } from '../production/sign-up.ts';
import { waitForLogEntry } from '../production/wait-until.ts';

test('accepts sign-ups while SMTP is down, and sends each mail once when it returns', async () => {
  const deployment = await createDeployment();
  deployment.smtpServer.setAvailable(false);
  const instance = await deployment.startInstance();
  await signUp(instance, 'budi@campus.example');
  await signUp(instance, 'siti@campus.example');
  await waitForLogEntry(instance, 'job failed');

  deployment.smtpServer.setAvailable(true);

  expect(await waitForRecipients(deployment)).toEqual(['budi@campus.example', 'siti@campus.example']);
});
