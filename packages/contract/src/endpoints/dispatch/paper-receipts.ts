import type { EndpointTable } from '../../endpoint';
import { defineCode, defineText, reasonField } from '../../fields';
import { defineObject, type Infer } from '../../schema';
import { orderParamsSchema, orderSchema } from '../booking/orders';
import { addressInputSchema } from '../booking/places';
import { tripSchema } from './trips';

const trackingNumberField = defineCode(
  (code) => /^[A-Z\d]{6,32}$/.test(code),
  'be 6 to 32 letters or digits',
).description("The courier's number: 6 to 32 letters or digits. Spaces and dashes are ignored.");

const mailingFields = { courier: defineText(30), trackingNumber: trackingNumberField };

export const mailingSchema = defineObject(mailingFields);
export type Mailing = Infer<typeof mailingSchema>;

export const paperReceiptEndpoints = {
  setMailingAddress: {
    summary: 'Change where the paper receipt goes, until it is mailed',
    method: 'PUT',
    path: '/v1/orders/:orderId/paper-receipt/address',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: addressInputSchema,
    reply: orderSchema,
  },
  mailPaperReceipt: {
    summary: 'Record or correct the courier and tracking number of the paper receipt',
    method: 'PUT',
    path: '/v1/carrier/orders/:orderId/paper-receipt',
    access: 'carrier',
    params: orderParamsSchema,
    body: mailingSchema,
    reply: tripSchema,
  },
  mailPaperReceiptForOperations: {
    summary: "Record or correct the mailing of the paper receipt on the carrier's behalf",
    method: 'PUT',
    path: '/v1/operations/orders/:orderId/paper-receipt',
    access: 'operations',
    params: orderParamsSchema,
    body: defineObject({ ...mailingFields, reason: reasonField }),
    reply: orderSchema,
  },
  confirmPaperReceipt: {
    summary: 'Confirm that the paper receipt of an unloaded order has arrived',
    method: 'POST',
    path: '/v1/orders/:orderId/paper-receipt/confirm',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    reply: orderSchema,
  },
} as const satisfies EndpointTable;
