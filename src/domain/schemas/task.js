import {z} from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  recordFields,
} from './fields';

export const taskSchema = z.object({
  ...recordFields,
  projectId: idSchema,
  title: createRequiredTextSchema(100),
  dueDate: dateSchema.nullable(),
  done: z.boolean(),
  sortOrder: z.int(),
});

export const taskFormSchema = taskSchema.pick({title: true, dueDate: true});
