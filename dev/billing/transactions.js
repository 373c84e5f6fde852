// A sample transaction's id holds all that the stand-in stores need to know, so a phone never has to reach them.

export const sampleTransaction = (productId, orderId) =>
  ['sample', productId, orderId, Math.random().toString(36).slice(2)].join('.');

/** What a sample transaction paid for, or undefined for any other id. */
export function readTransaction(transactionId) {
  const [mark, productId, orderId] = transactionId.split('.');
  return mark === 'sample' ? { productId, orderId } : undefined;
}
