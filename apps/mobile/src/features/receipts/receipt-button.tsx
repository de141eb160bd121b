import type { Order } from '@coldchain/contract';
import type { FunctionComponent } from 'react';

export const ReceiptButton: FunctionComponent<{ order: Order }> = () => null;
