export function ReceiptSection() {
  return null;
}
