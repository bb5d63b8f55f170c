/** Generates the histories that `runHistory` runs. Most steps aim at the same few records, so that edits collide. */
import fc from 'fast-check';

const DAY_MS = 24 * 60 * 60 * 1000;

const EDIT_WEIGHTS = {create: 3, edit: 4, delete: 2};
const MAINTENANCE_WEIGHTS = {
  purge: 2,
  backUp: 1,
  restore: 2,
  reinstall: 1,
  deleteAccount: 1,
};
const TYPE_WEIGHTS = {
  project: 4,
  task: 4,
  client: 2,
  document: 1,
  expense: 1,
  profile: 1,
};

function createKeyArbitrary(weightsByKey) {
  return fc.oneof(
    ...Object.entries(weightsByKey).map(([key, weight]) => ({
      arbitrary: fc.constant(key),
      weight,
    })),
  );
}

function createStepArbitrary(weightsByAction) {
  return fc.record({
    action: createKeyArbitrary(weightsByAction),
    phoneIndex: fc.nat(2),
    type: createKeyArbitrary(TYPE_WEIGHTS),
    targetIndex: fc.oneof(fc.constant(0), fc.nat(5)),
    // Steps of 0 and 1 ms produce equal timestamps, and 31 days makes tombstones purgeable.
    elapsedMs: fc.constantFrom(0, 0, 1, 1000, 31 * DAY_MS),
  });
}

/** What happens after the server has handled one request of a sync and before the phone gets the response. */
const interruptionArbitrary = fc.record({
  requestIndex: fc.constantFrom(0, 1, 1, 2),
  steps: fc.array(createStepArbitrary({...EDIT_WEIGHTS, sync: 4}), {
    maxLength: 3,
  }),
  isResponseLost: fc.boolean(),
});

/** Returns `edit` and a sync of its phone. With `isEditRepeated`, the interruption edits the same record again. */
function buildSyncedEditSteps({edit, interruption, isEditRepeated}) {
  const repeatedEdits = isEditRepeated ? [{...edit, action: 'edit'}] : [];
  const sync = {
    ...edit,
    action: 'sync',
    elapsedMs: 0,
    interruption: interruption && {
      ...interruption,
      steps: [...repeatedEdits, ...interruption.steps],
    },
  };
  return [edit, sync];
}

const syncedEditArbitrary = fc
  .record({
    edit: createStepArbitrary(EDIT_WEIGHTS),
    interruption: fc.option(interruptionArbitrary, {freq: 2}),
    isEditRepeated: fc.boolean(),
  })
  .map(buildSyncedEditSteps);

const stepGroupArbitrary = fc.oneof(
  {arbitrary: syncedEditArbitrary, weight: 4},
  {arbitrary: createStepArbitrary({...EDIT_WEIGHTS, sync: 3}), weight: 4},
  {arbitrary: createStepArbitrary(MAINTENANCE_WEIGHTS), weight: 3},
);

const clockOffsetArbitrary = fc.constantFrom(
  0,
  0,
  1,
  -5000,
  40 * DAY_MS,
  -40 * DAY_MS,
);

export const historyArbitrary = fc.noBias(
  fc.record({
    clockOffsetsMs: fc.array(clockOffsetArbitrary, {
      minLength: 3,
      maxLength: 3,
    }),
    steps: fc
      .array(stepGroupArbitrary, {maxLength: 24, size: 'max'})
      .map(groups => groups.flat()),
  }),
);
