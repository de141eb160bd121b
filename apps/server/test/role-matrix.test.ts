/** The expectations name endpoints, and do not read the contract's `permission`. */
import { ACCOUNT_HEADER, ENDPOINTS } from '@coldchain/contract';
import { addColleague } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { sharedStackTest } from './support/fixtures';
import { buildInjection } from './support/injection';
import { createRequestSamples } from './support/request-samples';

const ROLES = ['owner', 'dispatcher', 'finance'];

const splitNames = (text) => text.trim().split(/\s+/);

/** These act on the user, so they need no membership. Some end her session. */
const USER_ENDPOINTS = splitNames(`
  acceptInvitation declineInvitation deleteAccount leaveAccount listDevices listUserAccounts
  setDeviceName signOut signOutDevice
`);
const MEMBER_ENDPOINTS = splitNames(`
  getAccountStanding getAlertSettings getClaim getClaimPhoto getClaimPreview getClaimReport
  getConditions getExcursionHistory getGift getInboxSummary getLedger getMatchProgress getOrder
  getOrderOverview getProfile getReceiptImage getReceiptPdf getTemperatureCsv getTemperatureRecord
  getTemperatureReport listArrivalEstimates listAssignments listBatchOrders listClaims listCoupons
  listExcursions listInbox listMemberNames listMembers listMessagesAfter listOrderAlerts
  listOrderChanges listOrders listReceipts lookUpOrder lookUpReference markMessagesRead
  listAlertNotifications updateAlertSettings updateProfile
`);
const DISPATCHER_ENDPOINTS = splitNames(`
  acceptWeightChange acknowledgeAlerts answerClaim bookOrder bookOrderBatch cancelOrder
  confirmPaperReceipt createAddress createTrackingLink declineWeightChange deleteAddress fileClaim
  getImportTemplate importOrders listAddresses listFrequentRoutes listTrackingLinks
  proposeAddressChange quoteAddressChange quoteOrderBatch raiseOffer replaceVehicle rescheduleOrder
  revokeTrackingLink setImportDefaults setMailingAddress updateAddress updateOrderContact
  uploadClaimPhoto withdrawAddressChange withdrawClaim
`);
const FINANCE_ENDPOINTS = splitNames(`
  cancelBankTransfer confirmPayment createInvoiceTitle deleteInvoiceTitle getAmountDue getInvoice
  getInvoiceFile getInvoiceOptions getInvoicePdf getPayment getStatementTotals getStatementWorkbook
  listInvoiceableMonths listInvoiceableOrders listInvoiceOrders listInvoices listInvoiceTitles
  listPaymentProviders listPayments listUnpaidOrders requestInvoice requestInvoiceReversal
  resendInvoice setClaimPayee startBatchPayment startPayment updateInvoiceTitle withdrawInvoice
`);
const OWNER_ENDPOINTS = splitNames(`
  claimGift confirmSecondContact inviteMember listInvitations removeMember removeSecondContact
  revokeInvitation sendSecondContactCode updateMember
`);

const ACCOUNT_CASES = [
  ...MEMBER_ENDPOINTS.map((name) => [name, ROLES]),
  ...DISPATCHER_ENDPOINTS.map((name) => [name, ['owner', 'dispatcher']]),
  ...FINANCE_ENDPOINTS.map((name) => [name, ['owner', 'finance']]),
  ...OWNER_ENDPOINTS.map((name) => [name, ['owner']]),
];

async function createCompany(stack) {
  const samples = await createRequestSamples(stack);
  const [accountId] = samples.ownerIds;
  const founder = { accountId, api: stack.createClient(samples.tokens.shipper) };

  async function addMember(role) {
    // Stays below the limit on codes per client address.
    await stack.advanceTime(MINUTE);
    return addColleague(stack, founder, role);
  }

  /** Resolves with the error code of a 401 or a 403, and otherwise with `permitted`. */
  async function checkAccess(name, { token }) {
    const injection = buildInjection(ENDPOINTS[name], token, {
      ...samples.buildValidInput(name),
      // Its sample has `companyName`, which only an owner may change.
      ...(name === 'updateProfile' && { body: { language: 'en' } }),
    });
    injection.headers[ACCOUNT_HEADER] = accountId;
    const response = await stack.server.http.inject(injection);
    return [401, 403].includes(response.statusCode) ? response.json().error.code : 'permitted';
  }

  const membersByRole = {};
  for (const role of ROLES) membersByRole[role] = await addMember(role);
  const formerOwner = await addMember('owner');
  await formerOwner.api.getProfile();
  await founder.api.removeMember({ params: { userId: formerOwner.user.id } });

  return { addMember, checkAccess, membersByRole, formerOwner };
}

const test = sharedStackTest.extend({
  company: [async ({ stack }, use) => use(await createCompany(stack)), { scope: 'file' }],
});

test('every shipper endpoint has one expectation', () => {
  const names = Object.keys(ENDPOINTS).filter((name) => ENDPOINTS[name].access === 'shipper');

  expect([...USER_ENDPOINTS, ...ACCOUNT_CASES.map(([name]) => name)].sort()).toEqual(names.sort());
});

test.for(ACCOUNT_CASES)('%s is open only to %j', async ([name, permittedRoles], { company }) => {
  for (const role of ROLES) {
    expect(await company.checkAccess(name, company.membersByRole[role]), role).toBe(
      permittedRoles.includes(role) ? 'permitted' : 'forbidden',
    );
  }
});

test.for(ACCOUNT_CASES.map(([name]) => name))(
  '%s refuses a removed member',
  async (name, { company }) => {
    expect(await company.checkAccess(name, company.formerOwner)).toBe('not_a_member');
  },
);

test.for(USER_ENDPOINTS)('%s is open to every role', async (name, { company }) => {
  for (const role of ROLES) {
    expect(await company.checkAccess(name, await company.addMember(role)), role).toBe('permitted');
  }
});
