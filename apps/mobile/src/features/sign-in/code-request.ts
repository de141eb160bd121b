import { useMutation } from '@tanstack/react-query';

interface CodeReply {
  resendAfterSeconds: number;
}

export interface CodeRequest {
  phone: string;
  isPending: boolean;
  submittedAt: number;
  data: CodeReply | undefined;
  error: Error | null;
}

interface CodeSender {
  /** The latest request. Undefined if it was for a number other than `phone`. */
  codeRequest: CodeRequest | undefined;
  sendCode: () => void;
}

/** `phone` is the number in the form, or undefined while that is invalid. */
export function useCodeSender(
  phone: string | undefined,
  sendRequest: (request: { body: { phone: string } }) => Promise<CodeReply>,
): CodeSender {
  const mutation = useMutation({ mutationFn: sendRequest });
  const isForPhone = phone !== undefined && phone === mutation.variables?.body.phone;

  return {
    codeRequest: isForPhone ? { ...mutation, phone } : undefined,
    sendCode: () => {
      if (phone) mutation.mutate({ body: { phone } });
    },
  };
}
