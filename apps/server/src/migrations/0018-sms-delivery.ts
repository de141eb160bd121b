export const SMS_DELIVERY = /* sql */ `
  -- One row for each day in China, which ends at expires_at.
  create table daily_sms_code_counts (
    expires_at timestamptz primary key,
    code_count integer not null
  );
`;
