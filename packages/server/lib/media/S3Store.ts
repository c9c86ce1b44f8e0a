import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  ListMultipartUploadsCommand,
  ListPartsCommand,
  paginateListObjectsV2,
  S3Client,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { Settings } from '../settings';
import { type ByteRange, holdFailure, type MediaStore } from './MediaStore';

const when =
  <Value>(status: number, value: Value) =>
  (error: Partial<S3ServiceException>) => {
    if (error.$metadata?.httpStatusCode !== status) throw error;
    return value;
  };

/** A download holds its socket for as long as its user takes, so a limit would stall the others. */
const agent = { keepAlive: true, maxSockets: Infinity };

// The SDK's own switch. Its notice is about later releases than the pinned one, and is not JSON.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';

export class S3Store implements MediaStore {
  private readonly client: S3Client;

  constructor(
    private readonly bucket: string,
    settings: Settings,
  ) {
    this.client = new S3Client({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      forcePathStyle: settings.S3_PATH_STYLE,
      credentials: {
        accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
      },
      // Many stores other than Amazon's refuse its newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 10_000,
        socketTimeout: 120_000,
        httpAgent: agent,
        httpsAgent: agent,
      },
    });
  }

  async add(key: string, content: Buffer | Readable): Promise<boolean> {
    holdFailure(content);
    // The condition below settles a race, but some stores pass over it.
    if ((await this.sizeOf(key)) !== undefined) {
      if (content instanceof Readable) await finished(content.resume());
      return false;
    }
    const params = { ...this.at(key), Body: content, IfNoneMatch: '*' };
    return new Upload({ client: this.client, params, queueSize: 2 })
      .done()
      .then(() => true, when(412, false));
  }

  sizeOf(key: string): Promise<number | undefined> {
    return this.client
      .send(new HeadObjectCommand(this.at(key)))
      .then(head => head.ContentLength, when(404, undefined));
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const { Body } = await this.client.send(
      new GetObjectCommand({ ...this.at(key), Range }),
    );
    return Body as Readable;
  }

  async remove(key: string): Promise<void> {
    await this.client
      .send(new DeleteObjectCommand(this.at(key)))
      .catch(when(404, undefined));
  }

  async *list(folder: string): AsyncIterable<string> {
    const pages = paginateListObjectsV2(
      { client: this.client },
      this.under(folder),
    );
    for await (const { Contents = [] } of pages) {
      for (const { Key } of Contents) if (Key && !Key.endsWith('/')) yield Key;
    }
  }

  /** A thousand at a time, which is more than a day's crashes leave. */
  async dropUnfinished(folder: string, before: Date): Promise<void> {
    const { Uploads = [] } = await this.client.send(
      new ListMultipartUploadsCommand(this.under(folder)),
    );
    for (const { Key, UploadId, Initiated } of Uploads) {
      const upload = { Bucket: this.bucket, Key, UploadId };
      // SeaweedFS dates only an upload's parts.
      const began =
        Initiated ??
        (await this.client.send(new ListPartsCommand(upload))).Parts?.[0]
          ?.LastModified;
      if (began && began < before) {
        await this.client.send(new AbortMultipartUploadCommand(upload));
      }
    }
  }

  async check(): Promise<void> {
    await this.client.send(new HeadBucketCommand({ Bucket: this.bucket }));
  }

  private at(key: string) {
    return { Bucket: this.bucket, Key: key };
  }

  private under(folder: string) {
    return { Bucket: this.bucket, Prefix: `${folder}/` };
  }
}
