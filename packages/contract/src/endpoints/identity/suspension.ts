import { booleanField, defineText, instantField, pageQueryFields, reasonField } from '../../fields';
import { allowMissing, allowNull, defineObject, type Infer } from '../../schema';

const suspensionSchema = defineObject({ since: instantField, reason: reasonField });
export type Suspension = Infer<typeof suspensionSchema>;

export const suspensionField = allowNull(suspensionSchema);

/** The query of operations' lists of shippers and carriers. */
export const directoryQueryFields = {
  name: allowMissing(defineText(100).description('Any part of the name, in any case or width')),
  isSuspended: allowMissing(booleanField),
  ...pageQueryFields,
};
