const idSchema = {type: 'string', pattern: '^[\\w-]{1,64}$'};

const unsignedIntegerSchema = {
  type: 'integer',
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
};

/** Returns the schema of an object that has every key of `properties`. */
function createObjectSchema(properties) {
  return {type: 'object', properties, required: Object.keys(properties)};
}

const recordSchema = {
  ...createObjectSchema({
    // Not an enum, so that a newer app can add a record type without a server release.
    type: idSchema,
    id: idSchema,
    parentId: {...idSchema, nullable: true},
    documentNumber: {type: 'string', nullable: true},
    formatVersion: unsignedIntegerSchema,
    updatedAt: unsignedIntegerSchema,
    deletedAt: {...unsignedIntegerSchema, nullable: true},
    data: {type: 'object', nullable: true},
  }),
  if: {properties: {deletedAt: {type: 'null'}}},
  then: {properties: {data: {type: 'object'}}},
};

const syncBodySchema = createObjectSchema({
  userId: {type: 'string', nullable: true},
  cursor: unsignedIntegerSchema,
  records: {type: 'array', items: recordSchema},
});

const idParamsSchema = createObjectSchema({id: idSchema});

module.exports = {idParamsSchema, syncBodySchema};
