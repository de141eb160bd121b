import type { Order } from '@coldchain/contract';
import type { FunctionComponent } from 'react';

export const OrderAlerts: FunctionComponent<{ order: Order }> = () => null;
