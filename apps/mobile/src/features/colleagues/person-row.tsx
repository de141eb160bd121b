import type { Role } from '@coldchain/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatPhone } from '../me/format-phone';
import { useColleagueStrings } from './strings';

interface PersonRowProps {
  name: string;
  person: { phone: string; role: Role };
  detail?: string;
  onPress?: () => void;
}

/** A member or an invitee, below a divider. */
export function PersonRow({ name, person, detail, onPress }: PersonRowProps): ReactNode {
  const t = useColleagueStrings();
  const row = (
    <Row>
      <Column fill>
        <Text>{name}</Text>
        <Caption>{formatPhone(person.phone)}</Caption>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      <Badge tone={person.role === 'owner' ? 'primary' : 'neutral'} label={t(person.role)} />
      {onPress && <Icon icon={ChevronRight} color="outline" />}
    </Row>
  );

  return (
    <>
      <Divider />
      {onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row}
    </>
  );
}
