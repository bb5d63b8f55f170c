import {listReceiptPaths, removeReceipt} from '~services/receiptFiles';
import {StateSelect} from './controls';

async function removeAllReceipts(fileSystem) {
  for (const receiptPath of await listReceiptPaths(fileSystem)) {
    await removeReceipt(fileSystem, receiptPath);
  }
}

export function ReceiptSection({services: {imagePicker, fileSystem}}) {
  return (
    <section>
      <h2>Receipts</h2>
      <StateSelect
        label="Result of a photo pick"
        state={imagePicker.state}
        stateKey="status"
        options={[
          'picked',
          'cancelled',
          'cancelledOrDenied',
          'denied',
          'unavailable',
          'failed',
        ]}
      />
      <button onClick={() => removeAllReceipts(fileSystem)}>
        Delete the receipt files
      </button>
    </section>
  );
}
