import {
  CLAIM_EVENT_TYPES,
  CLAIM_KINDS,
  CLAIM_PROBLEMS,
  CLAIM_STATES,
  LANGUAGES,
} from '@coldchain/domain';

import {
  countField,
  defineCode,
  defineText,
  fenField,
  idField,
  instantField,
  numberField,
  shownReasonField,
  stringField,
  totalFenField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { receiptSchema } from '../dispatch/receipts';
import { alertRecordSchema } from '../monitoring/alerts';

export const MAX_CLAIM_PHOTOS = 9;
export const MAX_CLAIM_TEXT_LENGTH = 1000;
export const MAX_EVIDENCE_ALERTS = 50;

export const claimStateField = defineEnum(CLAIM_STATES);
const claimKindField = defineEnum(CLAIM_KINDS);

export const claimTextField = stringField
  .trim()
  .max(MAX_CLAIM_TEXT_LENGTH)
  .pattern(/^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u, 'text');

export const payeeFields = {
  accountName: defineText(100),
  bankName: defineText(100),
  accountNumber: defineCode((code) => /^\d{8,32}$/.test(code), 'have 8 to 32 digits').description(
    '8 to 32 digits. Spaces and dashes are ignored.',
  ),
};
export const payeeSchema = defineObject(payeeFields);
export type Payee = Infer<typeof payeeSchema>;

const claimEvidenceSchema = defineObject({
  excursionCount: countField,
  longestExcursion: allowNull(defineObject({ seconds: numberField, peakCelsius: numberField })),
  alertCount: countField,
  alerts: defineList(alertRecordSchema).description(
    `Up to ${MAX_EVIDENCE_ALERTS}, those with a note first`,
  ),
  receipts: defineList(receiptSchema),
});
export type EvidenceSummary = Infer<typeof claimEvidenceSchema>;

export const claimPreviewSchema = defineObject({
  problem: allowNull(defineEnum(CLAIM_PROBLEMS)).description('Why no claim can be filed now'),
  deadline: allowNull(instantField).description('Null until the trip has ended'),
  limitFen: totalFenField.description('What is left after `compensatedFen`'),
  compensatedFen: totalFenField.description("The compensation of the order's earlier claims"),
  freightMultiple: allowNull(numberField).description('Null if the limit is the declared value'),
  evidence: claimEvidenceSchema,
});
export type ClaimPreview = Infer<typeof claimPreviewSchema>;

export const awardFields = {
  freightReductionFen: fenField.description("Taken off the order's charges, and refunded if paid"),
  compensationFen: fenField.description('Paid by bank transfer. At most `amountFen`.'),
};

export const claimSummaryFields = {
  id: idField,
  number: stringField,
  orderId: idField,
  orderNumber: stringField,
  state: claimStateField,
  kind: claimKindField,
  amountFen: fenField,
  limitFen: totalFenField,
  ...awardFields,
  payee: allowNull(payeeSchema),
  transferReference: allowNull(stringField),
  transferredAt: allowNull(instantField),
  createdAt: instantField,
};
export const claimSummarySchema = defineObject(claimSummaryFields);
export type ClaimSummary = Infer<typeof claimSummarySchema>;

const claimEventSchema = defineObject({
  seq: countField,
  type: defineEnum(CLAIM_EVENT_TYPES),
  text: allowNull(stringField),
  photoIds: defineList(idField),
  at: instantField,
});

export const claimSchema = defineObject({
  ...claimSummaryFields,
  chargedFen: fenField.description('What the order costs now. 0 until it is unloaded.'),
  events: defineList(claimEventSchema).description('Oldest first'),
  evidence: claimEvidenceSchema.description('As it stood at filing'),
});
export type Claim = Infer<typeof claimSchema>;

const requestIdField = idField.description('Chosen by the client, so that a repeat is harmless');

const photoIdsField = defineList(idField).max(MAX_CLAIM_PHOTOS).unique();

export const claimAnswerSchema = defineObject({
  requestId: requestIdField,
  text: allowMissing(claimTextField.empty('')),
  photoIds: photoIdsField,
}).custom((answer: { text?: string; photoIds: string[] }, helpers) =>
  answer.text || answer.photoIds.length > 0
    ? answer
    : helpers.message({ custom: 'text and photoIds must not both be empty' }),
);
export type ClaimAnswer = Infer<typeof claimAnswerSchema>;

export const claimRequestSchema = defineObject({
  requestId: requestIdField,
  text: claimTextField,
  photoIds: photoIdsField,
  kind: claimKindField,
  amountFen: fenField.min(1),
  language: allowMissing(defineEnum(LANGUAGES).description('Of the attached report')),
});
export type ClaimRequest = Infer<typeof claimRequestSchema>;

export const claimQuestionSchema = defineObject({
  requestId: requestIdField,
  reason: shownReasonField,
});
export type ClaimQuestion = Infer<typeof claimQuestionSchema>;

export const claimRejectionSchema = defineObject({ reason: shownReasonField });

export const claimApprovalSchema = defineObject({ ...awardFields, reason: shownReasonField });
export type ClaimApproval = Infer<typeof claimApprovalSchema>;

export const claimTransferSchema = defineObject({
  payee: payeeSchema.description('The account that was paid'),
  transferReference: defineText(64),
  transferredAt: instantField,
  reason: shownReasonField,
});
export type ClaimTransfer = Infer<typeof claimTransferSchema>;
