import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND_MS } from '@campus/domain';
import type { S3Variables } from '../configuration.ts';
import { throwStoreUnavailable, type PhotoStore } from './photo-store.ts';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 10 * SECOND_MS;

export function createS3Client(variables: S3Variables): S3Client {
  return new S3Client({
    // Without an explicit region, credentials and defaults mode, the SDK can query an instance metadata service.
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    // Many S3-compatible servers have no DNS name for each bucket, and reject the SDK's optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3PhotoStore(variables: S3Variables): PhotoStore {
  const client = createS3Client(variables);
  const bucket = variables.S3_BUCKET;

  return {
    async writePhoto(key, jpeg) {
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        Body: jpeg,
        ContentType: 'image/jpeg',
      });
      await client.send(command).catch(throwStoreUnavailable);
    },
    async readPhoto(key) {
      try {
        const { Body: body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return body && Buffer.from(await body.transformToByteArray());
      } catch (error) {
        return error instanceof NoSuchKey ? undefined : throwStoreUnavailable(error);
      }
    },
    async deletePhoto(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key })).catch(throwStoreUnavailable);
    },
    async *listPhotos() {
      try {
        for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket })) {
          for (const { Key: key, LastModified: modifiedAt } of page.Contents ?? []) {
            if (key && modifiedAt) yield { key, modifiedAt };
          }
        }
      } catch (error) {
        throwStoreUnavailable(error);
      }
    },
  };
}
