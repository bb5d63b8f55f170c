import {z} from 'zod';
import {clientSchema} from './client';
import {documentSchema} from './document';
import {expenseSchema} from './expense';
import {idSchema, timestampSchema} from './fields';
import {profileSchema} from './profile';
import {projectSchema} from './project';
import {taskSchema} from './task';

const SCHEMAS_BY_TYPE = {
  profile: profileSchema,
  client: clientSchema,
  project: projectSchema,
  task: taskSchema,
  document: documentSchema,
  expense: expenseSchema,
};

const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
  isPurged: z.literal(true),
  clientId: idSchema.optional(),
  projectId: idSchema.optional(),
  number: z.string().optional(),
});

/** Returns `record` validated as a record of `type` or as a purged tombstone. Throws ZodError if it is neither. */
export function parseRecord(type, record) {
  const schema = record?.isPurged ? tombstoneSchema : SCHEMAS_BY_TYPE[type];
  return schema.parse(record);
}
