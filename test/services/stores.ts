import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';

import { eventually } from '../support/liveSocket';

const { SERVICES_DIR, SEAWEED_PORT, SEAWEED_SECRET } = process.env;
if (!SEAWEED_PORT) {
  throw new Error(
    'Run this as: test/services/with-services npm run test:services',
  );
}

const endpoint = `http://127.0.0.1:${SEAWEED_PORT}`;
const credentials = { accessKeyId: 'unbolt', secretAccessKey: SEAWEED_SECRET };

export const seaweed = new S3Client({
  endpoint,
  credentials,
  region: 'us-east-1',
  forcePathStyle: true,
});

export const newPath = () => join(SERVICES_DIR, randomUUID());

/** The settings of a server that keeps its files in a new folder. */
export const onFolder = async () => ({ MEDIA_DIR: newPath() });

/** The settings of a server that keeps its files in a new bucket. */
export async function onBucket() {
  const Bucket = randomUUID();
  // SeaweedFS listens a moment before it can answer.
  await eventually(() => seaweed.send(new CreateBucketCommand({ Bucket })));
  return {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    SECRET_KEY: randomUUID(),
    PUBLIC_URL: 'http://localhost',
  };
}
