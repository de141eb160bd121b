import { ROLES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import { idField, stringField } from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';

export const actingMemberField = allowMissing(allowNull(idField)).description(
  'The id of the user who did it. `listMemberNames` has her name.',
);

const memberNameSchema = defineObject({
  id: idField.description("The user's id"),
  name: stringField.description('A member without a name has her masked phone number'),
  role: allowNull(defineEnum(ROLES)).description('Null if she has left'),
});
export type MemberName = Infer<typeof memberNameSchema>;

export function findMemberName(
  memberNames: MemberName[],
  userId: string | null | undefined,
): string | undefined {
  return memberNames.find(({ id }) => id === userId)?.name;
}

export const memberNameEndpoints = {
  listMemberNames: {
    summary: 'Name the present and former members. Empty if the account has only ever had one.',
    method: 'GET',
    path: '/v1/member-names',
    access: 'shipper',
    permission: 'view',
    reply: defineList(memberNameSchema),
  },
} as const satisfies EndpointTable;
