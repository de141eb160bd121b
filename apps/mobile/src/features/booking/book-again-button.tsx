import type { Order } from '@coldchain/contract';
import type { FunctionComponent } from 'react';

export const BookAgainButton: FunctionComponent<{ order: Order }> = () => null;
