/** What `runScenario` can run in the server's process. Arguments and results travel as JSON. */
import * as devServer from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';

import { buildDeliveryWorkbook } from '../../../server/test/support/delivery-sheets';

export function toStoredSession({ token, expiresAt, user }) {
  return { token, expiresAt, userId: user.id };
}

export function defineScenarios(stack) {
  const shipmentsByOrderId = new Map();

  /** Each shipment has its own shipper, so that no test sees another's orders or messages. */
  const defineShipmentScenario = (createShipment) => async (overrides) => {
    const shipment = await createShipment(stack, overrides);
    shipmentsByOrderId.set(shipment.order.id, shipment);
    return { session: toStoredSession(shipment.shipper), order: shipment.order };
  };

  return {
    generatePhone: devServer.generatePhone,
    getLatestSmsCode: (phone) => stack.smsSender.getLatestCode(phone),
    skipCodeInterval: () => stack.advanceTime(MINUTE),
    seedOperator: () => devServer.seedOperator(stack),
    signInShipper: async () => toStoredSession(await devServer.signInShipper(stack)),
    createShipmentInTransit: defineShipmentScenario(devServer.createShipmentInTransit),
    createUnloadedShipment: defineShipmentScenario(devServer.createUnloadedShipment),
    createSettledShipment: defineShipmentScenario(devServer.createSettledShipment),
    uploadReceipt: (orderId, details) =>
      devServer.uploadReceipt(shipmentsByOrderId.get(orderId), details),
    drawPhotoBase64: async () => (await devServer.drawBlankPhoto()).toString('base64'),
    buildWorkbookBase64: async (orderCount) =>
      (await buildDeliveryWorkbook(orderCount)).toString('base64'),
    raiseAlert: (orderId) => raiseAlert(stack, shipmentsByOrderId.get(orderId)),
    /** The gateway sends no callback for either, so the app must ask for the result. */
    approvePayment: (providerRef) => stack.paymentGateway.approvePayment(providerRef),
    declinePayment: (providerRef) => stack.paymentGateway.declinePayment(providerRef),
  };
}

/** Moves the server's clock 11 minutes forward. */
export function raiseAlert(stack, shipment) {
  return devServer.reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
}
