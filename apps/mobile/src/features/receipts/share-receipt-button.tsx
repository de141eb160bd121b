import { getReceiptFileName } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { useLanguage } from '../../i18n/language';
import { ShareFileButton } from '../../ui/share-file-button';
import { useReceiptStrings } from './strings';

interface ShareReceiptButtonProps {
  orderNumber: string;
  stopSeq: number;
  fetchPdf: (query: { language: Language }) => Promise<Response>;
}

export function ShareReceiptButton({
  orderNumber,
  stopSeq,
  fetchPdf,
}: ShareReceiptButtonProps): ReactNode {
  const t = useReceiptStrings();
  const language = useLanguage();

  return (
    <ShareFileButton
      variant="tinted"
      icon={Share2}
      label={t('share')}
      fileName={getReceiptFileName(orderNumber, stopSeq)}
      fetchFile={() => fetchPdf({ language })}
    />
  );
}
