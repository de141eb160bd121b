import type { Order } from '@coldchain/contract';
import type { FunctionComponent } from 'react';

export const InvoiceButton: FunctionComponent<{ order: Order }> = () => null;
