import type { Panel } from '../panel';
import type { Simulation } from '../simulation';
import { createArrivalsPanel } from './arrivals';
import { createAuditLogPanel } from './audit-log';
import { createBankTransfersPanel } from './bank-transfers';
import { createBreakdownsPanel } from './breakdowns';
import { createCallsPanel } from './calls';
import { createChangesPanel } from './changes';
import { createClaimsPanel } from './claims';
import { createClockPanel } from './clock';
import { createEmailsPanel } from './emails';
import { createInvoicesPanel } from './invoices';
import { createLedgerPanel } from './ledger';
import { createOperationsPanel } from './operations';
import { createOverduePanel } from './overdue';
import { createPaymentsPanel } from './payments';
import { createReceiptsPanel } from './receipts';
import { createPickupsPanel } from './pickups';
import { createSmsPanel } from './sms';
import { createTripsPanel } from './trips';

/** In the order of the page. */
export function createPanels(simulation: Simulation): Panel[] {
  return [
    createSmsPanel(simulation),
    createCallsPanel(simulation),
    createClockPanel(simulation),
    createTripsPanel(simulation),
    createBreakdownsPanel(simulation),
    createPickupsPanel(simulation),
    createArrivalsPanel(simulation),
    createChangesPanel(simulation),
    createReceiptsPanel(simulation),
    createPaymentsPanel(simulation),
    createBankTransfersPanel(simulation),
    createLedgerPanel(simulation),
    createOverduePanel(simulation),
    createInvoicesPanel(simulation),
    createEmailsPanel(simulation),
    createClaimsPanel(simulation),
    createOperationsPanel(simulation),
    createAuditLogPanel(simulation),
  ];
}
