import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import {isLiveRecord, PARENT_REFERENCES} from '~domain/records';
import {parseRecord} from '~domain/schemas/record';
import {selectSyncState} from '~redux/selectors/cloudSelectors';
import {deleteCloudData} from '~redux/thunks/backupThunks';
import {createCloudApi} from '~services/cloud/cloudApi';
import {createId} from '~services/createRecord';
import {
  connectFakeServer,
  installFakeClock,
} from '~test/cloud/connectFakeServer';
import {historyArbitrary} from '~test/cloud/historyArbitrary';
import {runHistory} from '~test/cloud/syncHistory';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120000 + HISTORY_COUNT * 2000;

/** Phones purge at different times, so tombstones are compared without their content. */
function listVersions(collections) {
  return Object.values(collections)
    .flat()
    .map(record =>
      isLiveRecord(record)
        ? record
        : pick(record, 'id', 'updatedAt', 'deletedAt'),
    );
}

function listReferencedParentIds(collections) {
  return Object.entries(PARENT_REFERENCES).flatMap(([type, {field}]) =>
    collections[type].filter(isLiveRecord).map(child => child[field]),
  );
}

/** Observes every state of every phone, and collects the `violations` of the protocol's guarantees. */
function createObserver() {
  const versionsById = new Map();
  const violations = [];

  function recordChange(collections, {isUserWrite}) {
    const versions = listVersions(collections);
    const parentIds = listReferencedParentIds(collections);
    const liveIds = versions.filter(isLiveRecord).map(({id}) => id);
    parentIds
      .filter(id => !liveIds.includes(id))
      .forEach(id => violations.push({kind: 'orphan', parentId: id}));

    for (const version of versions) {
      const knownVersions = versionsById.get(version.id) ?? [];
      if (knownVersions.some(known => isEqual(known, version))) {
        continue;
      }
      // The only version that no user wrote is that of a deleted parent which a live child needs.
      const isRepair =
        parentIds.includes(version.id) &&
        knownVersions.some(
          known =>
            !isLiveRecord(known) && known.updatedAt + 1 === version.updatedAt,
        );
      if (!isUserWrite && !isRepair) {
        violations.push({kind: 'revived record', version});
      }
      versionsById.set(version.id, [...knownVersions, version]);
    }
  }

  function checkFinalState(collections) {
    const finalVersions = listVersions(collections);
    for (const [id, knownVersions] of versionsById) {
      const finalVersion = finalVersions.find(version => version.id === id);
      knownVersions
        .filter(({updatedAt}) => updatedAt > (finalVersion?.updatedAt ?? -1))
        .forEach(version => violations.push({kind: 'lost edit', version}));
    }
  }

  return {violations, recordChange, checkFinalState};
}

/** Resolves to the versions that the server holds, read without a merge. */
async function readServerVersions({services}) {
  const api = createCloudApi(services, {isInteractive: false});
  const versions = [];
  let page = {cursor: 0, hasMore: true};
  while (page.hasMore) {
    page = await api.syncRecords({
      userId: null,
      cursor: page.cursor,
      envelopes: [],
    });
    versions.push(...listVersions(page.batch));
  }
  return versions;
}

test(
  'three phones converge with no lost edit, revived record or orphan',
  async () => {
    installFakeClock();
    const server = connectFakeServer({limits: {maxPageRecordCount: 4}});
    const {interceptRequest} = server;

    async function checkHistory(history) {
      Object.assign(server, {requests: [], interceptRequest});
      const observer = createObserver();

      const phones = await runHistory(history, {
        server,
        login: createId(),
        onChange: observer.recordChange,
      });

      const collections = phones[0].getCollections();
      observer.checkFinalState(collections);
      expect(observer.violations).toEqual([]);
      const serverVersions = await readServerVersions(phones[0]);
      for (const phone of phones) {
        const versions = listVersions(phone.getCollections());
        expect(keyBy(versions, 'id')).toEqual(keyBy(serverVersions, 'id'));
        expect(selectSyncState(phone.getState()).dirtyIds).toEqual([]);
      }
      for (const [type, records] of Object.entries(collections)) {
        expect(records.map(record => parseRecord(type, record))).toEqual(
          records,
        );
      }
      // Both release the history's data, which keeps memory constant over a long run.
      await phones[0].dispatch(deleteCloudData());
      jest.clearAllTimers();
    }

    await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);
