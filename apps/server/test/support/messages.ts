/** Oldest first. */
export const listMessages = ({ api }) => api.listMessagesAfter({ query: { afterSeq: 0 } });

export async function listMessagesOfType({ shipper, params }, type) {
  const messages = await listMessages(shipper);
  return messages.filter((message) => message.type === type && message.orderId === params.orderId);
}

export async function listMessageDetails({ shipper }, type) {
  const { items } = await shipper.api.listInbox({ query: {} });
  return items.filter((message) => message.type === type).map(({ details }) => details);
}

export const getLatestMessage = async ({ shipper }) =>
  (await shipper.api.listInbox({ query: {} })).items[0];
