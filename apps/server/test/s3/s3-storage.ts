import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import { onTestFinished } from 'vitest';
import { createS3Client, createS3PhotoStore } from '../../src/adapters/s3-photo-store.ts';
import { parseVariables, s3VariablesSchema } from '../../src/configuration.ts';

/** Creates a bucket on the server of S3_ENDPOINT, which is deleted when the test ends. */
export async function createS3Storage() {
  const bucket = `campus-test-${randomUUID()}`;
  const variables = parseVariables(s3VariablesSchema, { ...process.env, S3_BUCKET: bucket });
  const client = createS3Client(variables);
  const photoStore = createS3PhotoStore(variables);

  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  onTestFinished(async () => {
    const photos = await Array.fromAsync(photoStore.listPhotos());
    await pLimit(8).map(photos, ({ key }) => photoStore.deletePhoto(key));
    await client.send(new DeleteBucketCommand({ Bucket: bucket }));
  });
  return { variables, photoStore };
}
