import type { Panel } from '../panel';
import type { Simulation } from '../simulation';
import { createAuditLogPanel } from './audit-log';
import { createBreakdownsPanel } from './breakdowns';
import { createChangesPanel } from './changes';
import { createClaimsPanel } from './claims';
import { createClockPanel } from './clock';
import { createInvoicesPanel } from './invoices';
import { createOperationsPanel } from './operations';
import { createPaymentsPanel } from './payments';
import { createReceiptsPanel } from './receipts';
import { createPickupsPanel } from './pickups';
import { createSmsPanel } from './sms';
import { createTripsPanel } from './trips';

/** In the order of the page. */
export function createPanels(simulation: Simulation): Panel[] {
  return [
    createSmsPanel(simulation),
    createClockPanel(simulation),
    createTripsPanel(simulation),
    createBreakdownsPanel(simulation),
    createPickupsPanel(simulation),
    createChangesPanel(simulation),
    createReceiptsPanel(simulation),
    createPaymentsPanel(simulation),
    createInvoicesPanel(simulation),
    createClaimsPanel(simulation),
    createOperationsPanel(simulation),
    createAuditLogPanel(simulation),
  ];
}
