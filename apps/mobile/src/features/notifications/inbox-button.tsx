import type { FunctionComponent } from 'react';

export const InboxButton: FunctionComponent = () => null;
