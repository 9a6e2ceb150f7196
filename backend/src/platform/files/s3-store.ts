import { S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Readable } from 'node:stream';
import { SECOND } from '../clock';
import { BlobStore, type ByteRange, type StorageSettings } from './blob-store';

/** With the SDK's 50, as many paused downloads would keep every other file from being served. */
const AGENT = { maxSockets: Infinity };

/** Credentials come from the SDK's own settings, such as AWS_ACCESS_KEY_ID. */
export class S3Store extends BlobStore {
  private readonly client: S3;

  constructor(
    private readonly bucket: string,
    { S3_ENDPOINT, S3_REGION }: StorageSettings,
    /** For the answer's headers, on each of the SDK's three tries. */
    requestTimeout = 20 * SECOND,
  ) {
    super();
    this.client = new S3({
      endpoint: S3_ENDPOINT,
      region: S3_REGION,
      forcePathStyle: Boolean(S3_ENDPOINT),
      requestChecksumCalculation: 'WHEN_REQUIRED',
      requestHandler: {
        requestTimeout,
        throwOnRequestTimeout: true,
        httpAgent: AGENT,
        httpsAgent: AGENT,
      },
    });
  }

  async write(id: string, bytes: Readable): Promise<void> {
    const params = { Bucket: this.bucket, Key: id, Body: bytes };
    await new Upload({ client: this.client, params, queueSize: 1 }).done();
  }

  async read(id: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    return (await this.client.getObject({ Bucket: this.bucket, Key: id, Range })).Body as Readable;
  }

  async remove(id: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.bucket, Key: id });
  }
}
