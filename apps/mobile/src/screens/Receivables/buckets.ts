import { AGING_BUCKETS, type AgingBucketId } from '@msd/domain';

export const BUCKET_IDS = AGING_BUCKETS.map(({ id }) => id);

export const bucketLabel = (bucket: AgingBucketId): string =>
  AGING_BUCKETS.find(({ id }) => id === bucket)?.label ?? bucket;

/** `Not yet due`, `31–60 days late` */
export const bucketMeaning = (bucket: AgingBucketId): string =>
  bucket === 'current' ? 'Not yet due' : `${bucketLabel(bucket)} days late`;
