import { z } from 'zod';

import { AppError } from '../../errors';
import { dateTimeSchema, encodeDateTime } from './primitives';

const FORMAT_VERSION = 1;
/** Bounds the time that a file can make key derivation take. */
const MAX_ITERATION_COUNT = 2_000_000;

const countSchema = z.int().nonnegative();

const encryptionSchema = z.object({
  salt: z.base64().length(24),
  iterationCount: z.int().min(1).max(MAX_ITERATION_COUNT),
  passwordVerifier: z.base64().length(40),
});

/** The only property that every future manifest must keep. */
const versionSchema = z.object({ formatVersion: z.int().positive() });

const manifestSchema = z
  .object({
    createdAt: dateTimeSchema,
    counts: z.object({ categories: countSchema, items: countSchema, photos: countSchema }),
    encrypted: z.boolean(),
    encryption: encryptionSchema.optional(),
  })
  .refine(({ encrypted, encryption }) => encrypted === (encryption !== undefined));

export type Encryption = z.infer<typeof encryptionSchema>;
export type Manifest = Omit<z.output<typeof manifestSchema>, 'encrypted'>;
export type BackupCounts = Manifest['counts'];

export function serializeManifest({ createdAt, counts, encryption }: Manifest): string {
  const record: z.input<typeof manifestSchema> = {
    createdAt: encodeDateTime(createdAt),
    counts,
    encrypted: encryption !== undefined,
    encryption,
  };
  return `${JSON.stringify({ formatVersion: FORMAT_VERSION, ...record }, null, 2)}\n`;
}

function parseVersionedJson(text: string): { formatVersion: number } {
  try {
    return versionSchema.loose().parse(JSON.parse(text));
  } catch (cause) {
    throw new AppError('backupNotRecognized', {}, { cause });
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseVersionedJson(text);
  if (json.formatVersion > FORMAT_VERSION) {
    throw new AppError('backupNewerFormat', {
      formatVersion: json.formatVersion,
      maxVersion: FORMAT_VERSION,
    });
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new AppError('backupDamaged', {}, { cause: result.error });
  }
  return result.data;
}
