import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares a file URL, and asks that a cancel is not an error', async () => {
  await shareSheet.shareFile({
    path: '/cache/exports/expenses.csv',
    mimeType: 'text/csv',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/expenses.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('percent-encodes the file name', async () => {
  await shareSheet.shareFile({
    path: '/cache/請求_A&B.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/%E8%AB%8B%E6%B1%82_A%26B.pdf',
    }),
  );
});
