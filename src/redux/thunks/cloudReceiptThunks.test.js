import {buildExpense} from '~dev/datasets/recordBuilders';
import {
  selectHasOversizedReceipt,
  selectMissingReceiptCount,
  selectReceiptRevision,
} from '~redux/slices/cloudSlice';
import {listReceiptPaths} from '~services/receiptFiles';
import {
  connectFakeServer,
  installFakeClock,
  interceptNextResponse,
  loseConnection,
} from '~test/cloud/connectFakeServer';
import {launchPhone, RECEIPT_BASE64} from '~test/cloud/launchPhone';

const receiptPath = 'receipts/receipt-1.jpg';
const expense = buildExpense({receiptPath});
const isUpload = ({route}) => route === 'PUT /receipts/receipt-1';
const isDownload = ({route}) => route === 'GET /receipts/receipt-1';

let server;
let sender;
let receiver;

beforeEach(async () => {
  installFakeClock();
  server = connectFakeServer();
  sender = await launchPhone({collections: {expense: [expense]}});
  await sender.writeReceipt(receiptPath);
  receiver = await launchPhone();
});

async function syncBothPhones() {
  await sender.runSync();
  await receiver.runSync();
}

test('a receipt travels with its expense', async () => {
  await syncBothPhones();

  expect(await receiver.readReceipt(receiptPath)).toBe(RECEIPT_BASE64);
});

test('an arrival increments the receipt revision once', async () => {
  await syncBothPhones();
  await receiver.runSync();

  expect(selectReceiptRevision(receiver.getState())).toBe(1);
});

test('an expense is not pushed until its receipt is uploaded', async () => {
  interceptNextResponse(server, isUpload, loseConnection);

  await syncBothPhones();

  expect(receiver.getCollections().expense).toEqual([]);
});

test('a receipt that failed to arrive is fetched by the next sync', async () => {
  interceptNextResponse(server, isDownload, loseConnection);
  await syncBothPhones();
  expect(selectMissingReceiptCount(receiver.getState())).toBe(1);

  await receiver.runSync();

  expect(selectMissingReceiptCount(receiver.getState())).toBe(0);
});

test('a download onto a full disk leaves no partial receipt', async () => {
  const {fileSystem} = receiver.services;
  interceptNextResponse(server, isDownload, () =>
    fileSystem.state.update({isDiskFull: true}),
  );

  await syncBothPhones();

  expect(await listReceiptPaths(fileSystem)).toEqual([]);
});

test('an expense syncs from a phone that lacks its receipt', async () => {
  sender = await launchPhone({collections: {expense: [expense]}});

  await syncBothPhones();

  expect(receiver.getCollections().expense).toEqual([expense]);
});

test('a receipt that is too large is reported and does not hold back its expense', async () => {
  connectFakeServer({limits: {maxReceiptBytes: 10}});

  await syncBothPhones();

  expect(selectHasOversizedReceipt(sender.getState())).toBe(true);
  expect(receiver.getCollections().expense).toEqual([expense]);
});
