import { idField } from '../../fields';
import { allowMissing, allowNull } from '../../schema';

export const actingMemberField = allowMissing(allowNull(idField)).description(
  'The `userId` of the member who did it',
);
