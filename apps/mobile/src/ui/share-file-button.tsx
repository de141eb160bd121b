import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { shareFile } from '../platform/share-file';
import type { ButtonProps } from './button';
import { SubmitButton } from './submit-button';

interface ShareFileButtonProps extends Omit<ButtonProps, 'onPress'> {
  fileName: string;
  fetchFile: () => Promise<Response>;
}

/** Downloads a file from the API and opens the system's share sheet for it. */
export function ShareFileButton({
  fileName,
  fetchFile,
  ...props
}: ShareFileButtonProps): ReactNode {
  const mutation = useMutation({ mutationFn: async () => shareFile(await fetchFile(), fileName) });

  return <SubmitButton {...props} mutation={mutation} onPress={() => mutation.mutate()} />;
}
