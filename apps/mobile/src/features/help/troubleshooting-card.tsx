import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const PROBLEMS = [
  'goods',
  'temperature',
  'noShow',
  'delay',
  'change',
  'charge',
  'paperwork',
] as const;

const useStrings = defineStrings({
  title: { en: 'What to do if', zh: '遇到问题怎么办' },
  goods: { en: 'Goods are missing, damaged or refused', zh: '货物短少、受损或被拒收' },
  goodsAdvice: {
    en: 'Have the consignee write what happened and the number of pieces on the receipt. Photograph the goods and keep them. Then file a claim from the order: the temperature record and the receipts are attached for you.',
    zh: '请收货人在回单上写明情况和件数，拍照并保留货物，再到运单详情页申请理赔。温度记录和回单会自动附上。',
  },
  temperature: { en: 'You get a temperature alert', zh: '收到温度告警' },
  temperatureAdvice: {
    en: 'Call the driver at once to check the cooling unit and the doors. Acknowledge the alert with a note of what was said, which becomes part of the record.',
    zh: '请立即联系司机检查冷机和车门，再点“我已知晓”并备注沟通结果，备注会写入温度报告。',
  },
  noShow: { en: 'The truck does not come', zh: '司机未按时提货' },
  noShowAdvice: {
    en: 'Call the driver. If the pickup window is missed, the order offers another truck, a new window or a free cancellation.',
    zh: '请先联系司机。超时未提货的，可在运单详情页换车、改约时间或免费取消。',
  },
  delay: { en: 'The truck breaks down or is long overdue', zh: '车辆故障或迟迟未到' },
  delayAdvice: {
    en: 'The carrier can move the goods to another truck, which the order then shows. If you cannot reach the driver, call customer service.',
    zh: '承运方可换车继续运输，新的车辆和司机会显示在运单中。联系不上司机时，请致电客服。',
  },
  change: { en: 'A contact, address or weight is wrong', zh: '联系人、地址或重量有误' },
  changeAdvice: {
    en: 'Edit a contact on the order until the goods are loaded or unloaded there. Another address or weight is repriced, and holds only when you and the carrier both agree.',
    zh: '该地点装卸完成前，可在运单详情页修改联系人。变更地址或重量会重新计价，经您和承运方双方同意后生效。',
  },
  charge: { en: 'A charge looks wrong', zh: '费用或扣款有疑问' },
  chargeAdvice: {
    en: 'A duplicate payment returns to the paying account by itself, and Wallet lists every payment and refund. For anything else, call customer service.',
    zh: '重复支付的款项会自动原路退回，支付和退款记录可在钱包中查看。其他费用问题请致电客服。',
  },
  paperwork: { en: 'The paper receipt has not arrived', zh: '未收到纸质回单' },
  paperworkAdvice: {
    en: 'Once it is mailed, the order shows its tracking number, which the courier can trace. If there is none, call customer service.',
    zh: '寄出后，运单详情页会显示快递单号，可向快递公司查询。迟迟未寄出的，请致电客服。',
  },
});

function ProblemRow({ problem }: { problem: (typeof PROBLEMS)[number] }): ReactNode {
  const t = useStrings();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Divider />
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <Column fill>
            <Text bold={isExpanded}>{t(problem)}</Text>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="outline" />
        </Row>
      </Touchable>
      {isExpanded && <Text color="neutral">{t(`${problem}Advice`)}</Text>}
    </>
  );
}

export function TroubleshootingCard(): ReactNode {
  const t = useStrings();

  return (
    <Card title={t('title')}>
      <Column gap="sm">
        {PROBLEMS.map((problem) => (
          <ProblemRow key={problem} problem={problem} />
        ))}
      </Column>
    </Card>
  );
}
