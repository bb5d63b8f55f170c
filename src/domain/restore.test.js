import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {buildCollections} from '~test/snapshots';
import {getNextDocumentNumber} from './documentNumber';
import {applyBatch, listRecordIds, markDeleted} from './records';
import {buildRestoreBatch, buildRestorePreview, isEmptyStore} from './restore';

const NOW = Date.UTC(2027, 0, 15);
const project = buildProject();
const purgedProject = {
  id: project.id,
  updatedAt: 5,
  deletedAt: 5,
  isPurged: true,
};

function buildPreview(current, restored) {
  return buildRestorePreview(
    buildCollections(current),
    buildCollections(restored),
  );
}

function buildBatch(current, restored) {
  return buildRestoreBatch(
    buildCollections(current),
    buildCollections(restored),
    {now: NOW, createId: () => 'new-id'},
  );
}

function getNumberAfterRestore(currentDocuments, restoredDocuments) {
  const current = buildCollections({document: currentDocuments});
  const batch = buildBatch(current, {document: restoredDocuments});
  const {document: documents} = applyBatch(current, batch);
  return getNextDocumentNumber(documents, 'invoice', '2027-01-15');
}

describe('buildRestorePreview', () => {
  test.each([
    ['absent', []],
    ['deleted', [markDeleted(project, 5)]],
    ['purged', [purgedProject]],
  ])('lists a record that is now %s as added', (description, projects) => {
    const {diff} = buildPreview({project: projects}, {project: [project]});

    expect(diff.added).toEqual([{type: 'project', record: project}]);
  });

  test.each([
    ['absent', []],
    ['deleted', [markDeleted(project, 5)]],
  ])(
    'lists a record that is %s in the snapshot as removed',
    (description, projects) => {
      const {diff} = buildPreview({project: [project]}, {project: projects});

      expect(diff.removed).toEqual([{type: 'project', record: project}]);
    },
  );

  test('names the fields of a changed record', () => {
    const edited = {...project, title: 'Logo', amountExTax: 1, updatedAt: NOW};

    const {diff} = buildPreview({project: [edited]}, {project: [project]});

    expect(diff.changed[0].changedFields).toEqual(['title', 'amountExTax']);
  });

  test('finds no change in a record that was saved again with equal content', () => {
    const document = buildDocument();
    const savedAgain = {
      ...JSON.parse(JSON.stringify(document)),
      updatedAt: NOW,
    };

    const preview = buildPreview(
      {document: [savedAgain]},
      {document: [document]},
    );

    expect(preview.hasChanges).toBe(false);
  });

  test('counts the sent documents that would be removed or changed', () => {
    const draft = buildDocument();
    const currentDocuments = [
      {...draft, status: 'sent'},
      buildDocument({status: 'paid'}),
      buildDocument(),
    ];

    const preview = buildPreview(
      {document: currentDocuments},
      {document: [draft]},
    );

    expect(preview.issuedDocumentCount).toBe(2);
  });
});

describe('buildRestoreBatch', () => {
  test('rewrites only the records that differ', () => {
    const client = buildClient();

    const batch = buildBatch(
      {client: [client], project: [{...project, title: 'Logo'}]},
      {client: [client], project: [project]},
    );

    expect(batch).toEqual(buildCollections({project: [project]}));
  });

  test('tombstones a record that the snapshot lacks', () => {
    const expense = buildExpense();

    expect(buildBatch({expense: [expense]}, {}).expense).toEqual([
      {...expense, deletedAt: NOW},
    ]);
  });

  test('leaves an existing tombstone as it is', () => {
    expect(listRecordIds(buildBatch({project: [purgedProject]}, {}))).toEqual(
      [],
    );
  });
});

describe('the next invoice number after a restore', () => {
  const draft = buildDocument({number: 'I-2027-001'});
  const sent = {...draft, status: 'sent', number: 'I-2027-007'};

  test('skips the number of an invoice that the restore removed', () => {
    expect(getNumberAfterRestore([sent], [])).toBe('I-2027-008');
  });

  test('skips the number of a sent invoice that reverted to an earlier number', () => {
    expect(getNumberAfterRestore([sent], [draft])).toBe('I-2027-008');
  });

  test('skips a deleted number that only the snapshot knows', () => {
    const deleted = buildDocument({number: 'I-2027-004', deletedAt: 5});

    expect(getNumberAfterRestore([draft], [draft, deleted])).toBe('I-2027-005');
  });

  test('does not skip a number that only a draft had', () => {
    const renumbered = {...draft, number: 'I-2027-900'};

    expect(getNumberAfterRestore([renumbered], [draft])).toBe('I-2027-002');
  });
});

test('a store with only tombstones is not empty', () => {
  expect(isEmptyStore(buildCollections({project: [purgedProject]}))).toBe(
    false,
  );
});
