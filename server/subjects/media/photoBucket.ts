import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  type S3ClientConfig,
} from '@aws-sdk/client-s3';
import { SECOND } from '../../core/clock';
import { MARKER, type BucketSettings, type Storage } from './storage';

// On Node 20 the client warns about its future versions, in lines that would break the JSON log. This one is pinned.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const AT_ONCE = 32;
const GIVE_UP_MS = 20 * SECOND;

function connect({ endpoint, region, accessKeyId, secretAccessKey }: BucketSettings, more?: S3ClientConfig): S3Client {
  return new S3Client({
    // Left to find its own credentials, region or defaults, the client would ask a metadata address.
    credentials: { accessKeyId, secretAccessKey },
    region,
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    endpoint,
    // Amazon's S3 has a host name for each bucket and takes checksum headers. Many other servers do neither.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3 * SECOND, socketTimeout: GIVE_UP_MS },
    ...more,
  });
}

const inTime = () => ({ abortSignal: AbortSignal.timeout(GIVE_UP_MS) });

export function photoBucket(settings: BucketSettings): Storage {
  const client = connect(settings);
  const Bucket = settings.bucket;

  return {
    kind: 'bucket',
    atOnce: AT_ONCE,
    async read(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }), inTime());
        return Buffer.from((await Body?.transformToByteArray()) ?? []);
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async write(Key, Body) {
      const ContentType = Key === MARKER ? 'text/plain' : 'image/jpeg';
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType }), inTime());
    },
    remove: async Key => void (await client.send(new DeleteObjectCommand({ Bucket, Key }), inTime())),
    async list(shard) {
      const sizes = new Map<string, number>();
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${shard}/` })) {
        for (const { Key, Size } of page.Contents ?? []) if (Key) sizes.set(Key, Size ?? 0);
      }
      return sizes;
    },
    // A bucket that has gone answers every request with an error of its own.
    async expectPresent() {},
  };
}

/** Whether someone with no credentials can read from the bucket. */
export function isBucketPublic(settings: BucketSettings): Promise<boolean> {
  const stranger = connect(settings, { signer: { sign: async unsigned => unsigned } });
  return stranger.send(new GetObjectCommand({ Bucket: settings.bucket, Key: MARKER }), inTime()).then(
    () => true,
    error => error instanceof NoSuchKey,
  );
}
