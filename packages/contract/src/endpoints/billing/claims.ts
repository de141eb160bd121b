import type { EndpointTable } from '../../endpoint';
import { definePage, idField, pageQueryFields } from '../../fields';
import { allowMissing, defineEnum, defineObject, type Infer } from '../../schema';
import { orderParamsSchema, stopSeqField } from '../booking/orders';
import { RECEIPT_CONTENT_TYPE, receiptEndpoints } from '../dispatch/receipts';
import {
  claimAnswerSchema,
  claimApprovalSchema,
  claimPreviewSchema,
  claimQuestionSchema,
  claimRejectionSchema,
  claimRequestSchema,
  claimSchema,
  claimStateField,
  claimSummarySchema,
  claimTransferSchema,
  payeeSchema,
} from './claim-schemas';

const claimListQuerySchema = defineObject({
  orderId: allowMissing(idField),
  state: allowMissing(claimStateField),
  ...pageQueryFields,
});
export type ClaimListQuery = Infer<typeof claimListQuerySchema>;

const photoSizeField = defineEnum(['full', 'thumbnail']);
export type PhotoSize = Infer<typeof photoSizeField>;

const claimParamsSchema = defineObject({ claimId: idField });
const claimAction = { method: 'POST', params: claimParamsSchema, reply: claimSchema } as const;

const readEndpoints = {
  listClaims: {
    summary: "List the shipper's claims, newest first",
    method: 'GET',
    path: '/v1/claims',
    access: 'shipper',
    permission: 'view',
    query: claimListQuerySchema,
    reply: definePage(claimSummarySchema),
  },
  getClaim: {
    summary: 'Get a claim with its history and evidence',
    method: 'GET',
    path: '/v1/claims/:claimId',
    access: 'shipper',
    permission: 'view',
    params: claimParamsSchema,
    reply: claimSchema,
  },
  getClaimReport: {
    summary: "Get a claim's temperature report, as it stood at filing",
    method: 'GET',
    path: '/v1/claims/:claimId/report.pdf',
    access: 'shipper',
    permission: 'view',
    params: claimParamsSchema,
    produces: ['application/pdf'],
  },
  getClaimPhoto: {
    summary: "Get a photo that one of the claim's events lists",
    method: 'GET',
    path: '/v1/claims/:claimId/photos/:photoId',
    access: 'shipper',
    permission: 'view',
    params: defineObject({ claimId: idField, photoId: idField }),
    query: defineObject({ size: allowMissing(photoSizeField) }),
    produces: [RECEIPT_CONTENT_TYPE],
  },
} as const;

const shipperEndpoints = {
  getClaimPreview: {
    summary: 'Get the limit, deadline and evidence that a claim filed now would have',
    method: 'GET',
    path: '/v1/orders/:orderId/claim-preview',
    access: 'shipper',
    permission: 'view',
    params: orderParamsSchema,
    reply: claimPreviewSchema,
  },
  uploadClaimPhoto: {
    summary: 'Upload a photo for the `photoIds` of a claim or an answer',
    method: 'POST',
    path: '/v1/orders/:orderId/claim-photos',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    consumes: receiptEndpoints.uploadReceipt.consumes,
    maxBodyBytes: receiptEndpoints.uploadReceipt.maxBodyBytes,
    reply: defineObject({ id: idField }),
  },
  fileClaim: {
    summary: 'File a claim, and attach the evidence',
    method: 'POST',
    path: '/v1/orders/:orderId/claims',
    access: 'shipper',
    permission: 'dispatch',
    params: orderParamsSchema,
    body: claimRequestSchema,
    reply: claimSchema,
  },
  answerClaim: {
    ...claimAction,
    summary: 'Add text, photos or both to an open claim, which returns it to `submitted`',
    path: '/v1/claims/:claimId/answers',
    access: 'shipper',
    permission: 'dispatch',
    body: claimAnswerSchema,
  },
  withdrawClaim: {
    ...claimAction,
    summary: 'Withdraw an open claim. A repeat is harmless.',
    path: '/v1/claims/:claimId/withdraw',
    access: 'shipper',
    permission: 'dispatch',
  },
  setClaimPayee: {
    ...claimAction,
    summary: "Set the bank account for an approved claim's compensation",
    method: 'PUT',
    path: '/v1/claims/:claimId/payee',
    access: 'shipper',
    permission: 'billing',
    body: payeeSchema,
  },
} as const;

const operationsEndpoints = {
  listClaimsForOperations: {
    ...readEndpoints.listClaims,
    summary: "List all shippers' claims, oldest first",
    path: '/v1/operations/claims',
    access: 'operations',
  },
  getClaimForOperations: {
    ...readEndpoints.getClaim,
    path: '/v1/operations/claims/:claimId',
    access: 'operations',
  },
  getClaimReportForOperations: {
    ...readEndpoints.getClaimReport,
    path: '/v1/operations/claims/:claimId/report.pdf',
    access: 'operations',
  },
  getClaimPhotoForOperations: {
    ...readEndpoints.getClaimPhoto,
    path: '/v1/operations/claims/:claimId/photos/:photoId',
    access: 'operations',
  },
  getClaimReceiptImage: {
    summary: "Get the image of a receipt in a claim's evidence",
    method: 'GET',
    path: '/v1/operations/claims/:claimId/receipts/:seq',
    access: 'operations',
    params: defineObject({ claimId: idField, seq: stopSeqField }),
    produces: [RECEIPT_CONTENT_TYPE],
  },
  requestClaimInformation: {
    ...claimAction,
    summary: 'Ask the shipper for more on an open claim',
    path: '/v1/operations/claims/:claimId/questions',
    access: 'operations',
    body: claimQuestionSchema,
  },
  rejectClaim: {
    ...claimAction,
    summary: 'Reject an open claim. A repeat is harmless.',
    path: '/v1/operations/claims/:claimId/reject',
    access: 'operations',
    body: claimRejectionSchema,
  },
  approveClaim: {
    ...claimAction,
    summary: 'Approve an open claim with less freight, compensation or both. A repeat is harmless.',
    path: '/v1/operations/claims/:claimId/approve',
    access: 'operations',
    body: claimApprovalSchema,
  },
  recordClaimTransfer: {
    ...claimAction,
    summary: "Record the bank transfer of an approved claim's compensation. A repeat is harmless.",
    path: '/v1/operations/claims/:claimId/transfer',
    access: 'operations',
    body: claimTransferSchema,
  },
} as const;

export const claimEndpoints = {
  ...readEndpoints,
  ...shipperEndpoints,
  ...operationsEndpoints,
} satisfies EndpointTable;
