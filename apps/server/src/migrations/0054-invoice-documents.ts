const TITLE_DETAILS = /* sql */ `
  alter tax_id drop not null,
  add address text,
  add phone text,
  add bank_name text,
  add bank_account text
`;

export const INVOICE_DOCUMENTS = /* sql */ `
  create table invoice_files (
    account_id uuid not null,
    invoice_id uuid not null,
    document text not null,
    format text not null,
    content bytea not null,
    primary key (invoice_id, document, format),
    foreign key (account_id, invoice_id) references invoices (account_id, id)
  );
  alter table invoice_files alter content set storage external;
  insert into invoice_files select account_id, id, 'original', 'pdf', pdf from invoices where pdf is not null;
  call grant_shipper_access('invoice_files', 'select');
  call audit_changes('invoice_files');
  create trigger change_event after insert on invoice_files
    for each row execute function publish_change('invoices');

  create table invoice_emails (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    account_id uuid not null,
    invoice_id uuid not null,
    -- Null unless the shipper asked for the email.
    request_id uuid,
    state text not null,
    created_at timestamptz not null,
    unique (invoice_id, request_id),
    foreign key (account_id, invoice_id) references invoices (account_id, id)
  );
  create index on invoice_emails (invoice_id, seq);
  call grant_shipper_access('invoice_emails', 'select, insert');
  call audit_changes('invoice_emails');
  create trigger change_event after insert or update on invoice_emails
    for each row execute function publish_change('invoices');

  alter table invoice_titles ${TITLE_DETAILS};

  alter table invoices ${TITLE_DETAILS},
    drop pdf,
    add kind text not null default 'ordinary',
    add number text,
    add tax_fen bigint,
    add reduced_fen bigint not null default 0,
    add reversal_state text,
    add reversal_request_id uuid,
    add reversal_reason text,
    add reversal_answer text,
    add reversal_updated_at timestamptz,
    add red_letter_number text,
    add check (kind = 'ordinary' or tax_id is not null),
    add check (reversal_state <> 'requested' or state = 'issued'),
    add check ((state = 'reversed') = (red_letter_number is not null));
  create unique index on invoices (number) where number is not null;
  create unique index on invoices (red_letter_number) where red_letter_number is not null;
  create index on invoices (reversal_state, seq) where reversal_state is not null;
  grant update (
    state, resolved_at, email,
    reversal_state, reversal_request_id, reversal_reason, reversal_answer, reversal_updated_at
  ) on invoices to coldchain_shipper;

  drop trigger audit on invoices;
  call audit_changes('invoices');
  create trigger state_event after insert or update of state on invoices
    for each row execute function publish_change('statements');
`;
