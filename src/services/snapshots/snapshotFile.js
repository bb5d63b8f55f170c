/**
 * A snapshot file is ASCII-only JSON Lines:
 *
 *   {"format":"shimebi-snapshot","formatVersion":1}
 *   {"type":"client","records":[…]}                    any number of these
 *   {"id":…,"createdAt":…,"reason":…,"checksum":…}     SHA-256 of the lines above
 *
 * Each line takes one native call, so JavaScript is never blocked for more than one line's work.
 */
import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import {z} from 'zod';
import {
  createEmptyCollections,
  FORMAT_VERSION,
  RECORD_TYPES,
} from '~domain/records';
import {idSchema, timestampSchema} from '~domain/schemas/fields';
import {parseRecord} from '~domain/schemas/record';
import {SNAPSHOT_REASONS} from '~domain/snapshots';
import {createId} from '~services/createRecord';
import {classifyError, SnapshotError} from './SnapshotError';

const FORMAT_NAME = 'shimebi-snapshot';
const RECORDS_PER_LINE = 250;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

const recordLineSchema = z
  .object({type: z.enum(RECORD_TYPES), records: z.array(z.unknown())})
  .transform(({type, records}) => ({
    type,
    records: records.map(record => parseRecord(type, record)),
  }));

export const metadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  reason: z.enum(SNAPSHOT_REASONS),
  checksum: z.hash('sha256'),
});

/** Removes the temporary file at `path`, if there is one. A leftover is harmless, so this never rejects. */
export function removeTemporaryFile(fileSystem, path) {
  return fileSystem.removeFile(path).catch(noop);
}

/**
 * Writes a snapshot of `collections` to the absolute `path`, creating its directory and replacing
 * any file there. Resolves to its metadata: `{id, createdAt, reason, checksum}`.
 */
export async function writeSnapshotFile(
  fileSystem,
  path,
  {collections, reason},
) {
  const createdAt = Date.now();
  const header = {format: FORMAT_NAME, formatVersion: FORMAT_VERSION};
  await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
  await fileSystem.writeJson(path, `${JSON.stringify(header)}\n`);
  for (const type of RECORD_TYPES) {
    for (const records of chunk(collections[type], RECORDS_PER_LINE)) {
      await fileSystem.appendJson(path, `${JSON.stringify({type, records})}\n`);
    }
  }
  const checksum = await fileSystem.hashFile(path);
  const metadata = {id: createId(), createdAt, reason, checksum};
  await fileSystem.appendJson(path, JSON.stringify(metadata));
  return metadata;
}

function parseLine(line, schema) {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new SnapshotError('damaged', `Invalid line: ${error.message}`);
  }
}

function checkFormatVersion(headerLine) {
  const {formatVersion} = parseLine(headerLine, headerSchema);
  if (formatVersion > FORMAT_VERSION) {
    throw new SnapshotError(
      'newerVersion',
      `Snapshot formatVersion ${formatVersion} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
}

// The native hash takes only a whole file, so the lines that the checksum covers are copied to `temporaryPath`.
async function parseSnapshot(fileSystem, text, temporaryPath) {
  const [headerLine, ...lines] = text.split('\n');
  checkFormatVersion(headerLine);
  const metadata = parseLine(lines.pop(), metadataSchema);
  const collections = createEmptyCollections();
  await fileSystem.writeJson(temporaryPath, `${headerLine}\n`);
  for (const line of lines) {
    const {type, records} = parseLine(line, recordLineSchema);
    collections[type].push(...records);
    await fileSystem.appendJson(temporaryPath, `${line}\n`);
  }
  const checksum = await fileSystem.hashFile(temporaryPath);
  if (checksum !== metadata.checksum) {
    throw new SnapshotError(
      'damaged',
      `Checksum ${checksum} differs from the recorded ${metadata.checksum}`,
    );
  }
  return {metadata, collections};
}

/** Resolves to the validated `{metadata, collections}` of the file at the absolute `path`. Rejects with a SnapshotError. */
export async function readSnapshotFile(fileSystem, path) {
  const temporaryPath = `${fileSystem.cacheDirectory}/${createId()}.tmp`;
  try {
    const text = await fileSystem.readJson(path);
    return await parseSnapshot(fileSystem, text, temporaryPath);
  } catch (error) {
    throw await classifyError(fileSystem, error, 'unreadable');
  } finally {
    await removeTemporaryFile(fileSystem, temporaryPath);
  }
}
