import uuid from 'react-native-uuid';

export function createId() {
  return uuid.v4();
}

/** Returns a new live record with `fields`, a new id and the current time. */
export function createRecord(fields) {
  const now = Date.now();
  return {
    ...fields,
    id: createId(),
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
}
