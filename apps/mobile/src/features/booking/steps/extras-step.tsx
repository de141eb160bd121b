import { formatYuan, parseTypedYuan } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useErrorStrings } from '../../../i18n/error-text';
import { useTerms } from '../../../i18n/terms';
import { Card } from '../../../ui/card';
import { SwitchRow } from '../../../ui/rows';
import { TextField } from '../../../ui/text-field';
import { LateAppointmentBanner } from '../../arrivals/late-appointment-banner';
import { QuotedClaimLimit } from '../../claims/claim-limit';
import { useAccountConfig } from '../../standing/queries';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import { AppointmentTimeField } from './appointment-time-field';
import { MailingAddressChoice } from './mailing-address-choice';
import type { StepProps } from './step-props';
import { WarehouseField } from './warehouse-field';

const useStrings = defineStrings({
  receiptReturn: {
    en: '{{fee}} · The signed paper receipt is sent back to you',
    zh: '{{fee}} · 签收后寄回给您',
  },
  declaredValue: { en: 'Declared value (optional)', zh: '声明价值（选填）' },
  declaredValueHint: {
    en: 'Insurance costs {{percent}}% of the declared value',
    zh: '保价费为声明价值的 {{percent}}%',
  },
  declaredValueInvalid: {
    en: 'Enter an amount in yuan, with up to two decimals',
    zh: '请输入金额，最多两位小数',
  },
  yuan: { en: 'CNY', zh: '元' },
  warehouse: {
    en: '{{fee}} · The driver queues and checks in by appointment',
    zh: '{{fee}} · 司机按预约排队入仓',
  },
});

export function ExtrasStep({ values, showErrors }: StepProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { rates, accountTerms } = useAccountConfig();
  const errorStrings = useErrorStrings();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  const { data: quote } = useDraftPrice();

  function describeDeclaredValueProblem(): string | false {
    const { maxDeclaredValueFen } = accountTerms;
    if (parseTypedYuan(draft.declaredValueYuan) > maxDeclaredValueFen) {
      return errorStrings('declared_value_too_high', {
        maxDeclaredValue: formatYuan(maxDeclaredValueFen),
      });
    }
    return showErrors && values.declaredValueFen === undefined && t('declaredValueInvalid');
  }

  return (
    <>
      <Card>
        <SwitchRow
          label={terms('receipt_return')}
          detail={t('receiptReturn', { fee: formatYuan(rates.receiptReturnFen) })}
          value={draft.receiptReturn}
          onChange={(receiptReturn) => updateDraft({ receiptReturn })}
        />
        {draft.receiptReturn && <MailingAddressChoice />}
      </Card>

      <Card>
        <TextField
          label={t('declaredValue')}
          unit={t('yuan')}
          hint={t('declaredValueHint', { percent: formatNumber(rates.insuranceRate * 100) })}
          inputMode="decimal"
          value={draft.declaredValueYuan}
          onChangeText={(declaredValueYuan) => updateDraft({ declaredValueYuan })}
          error={describeDeclaredValueProblem()}
        />
        {values.declaredValueFen !== undefined && (
          <QuotedClaimLimit
            declaredValueFen={values.declaredValueFen}
            priceLines={quote?.priceLines}
          />
        )}
      </Card>

      <Card>
        <SwitchRow
          label={terms('warehouse_delivery')}
          detail={t('warehouse', { fee: formatYuan(rates.warehouseDeliveryFen) })}
          value={draft.hasWarehouseDelivery}
          onChange={(hasWarehouseDelivery) => updateDraft({ hasWarehouseDelivery })}
        />
        {draft.hasWarehouseDelivery && (
          <>
            <WarehouseField name="warehouseName" showErrors={showErrors} />
            <WarehouseField name="appointmentNo" showErrors={showErrors} />
            <AppointmentTimeField values={values} />
            <LateAppointmentBanner
              pickup={values.window}
              legDurationsSec={quote?.legDurationsSec}
              appointmentAt={values.warehouseDelivery?.appointmentAt}
            />
          </>
        )}
      </Card>
    </>
  );
}
