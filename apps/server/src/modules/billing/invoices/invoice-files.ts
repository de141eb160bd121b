/** An invoice has up to two documents, the original and the red-letter one, each in up to three formats. */
import { ApiError, INVOICE_CONTENT_TYPES, type InvoiceFile } from '@coldchain/contract';
import { wasInvoiceIssued } from '@coldchain/domain';
import { sql } from 'kysely';

import { runFileTask } from '../../../file-tasks/run-file-task';
import { runInTransaction, type Context } from '../../../platform/context';
import type { Email } from '../../../ports';
import {
  createStateConflictError,
  getInvoiceRow,
  lockInvoice,
  type InvoiceRow,
} from './invoice-rows';

export type UploadedFile = InvoiceFile & { content: Buffer };
type NamedFile = Email['attachments'][number];

const FORMAT_REQUIREMENTS = {
  pdf: 'a complete PDF without a password',
  xml: 'well-formed XML; extract it if it is in a ZIP archive',
  ofd: 'an OFD file, which is a ZIP archive with OFD.xml',
};

/** A predicate on `invoice_files`. A document's files are published with its PDF. */
export const IS_PUBLISHED = sql<boolean>`exists (
  select from invoice_files as pdfs
  where (pdfs.invoice_id, pdfs.document, pdfs.format) = (invoice_files.invoice_id, invoice_files.document, 'pdf')
)`;

/** A published file cannot be replaced, so one that does not open must not be stored. */
export async function parseUpload(
  { document, format }: InvoiceFile,
  body: Uint8Array,
): Promise<UploadedFile> {
  const content = Buffer.from(body);
  if (!(await runFileTask('isReadableFile', format, content))) {
    throw new ApiError('invalid_request', `Invalid body: not ${FORMAT_REQUIREMENTS[format]}`);
  }
  return { document, format, content };
}

export async function saveInvoiceFile(
  { db }: Context,
  invoice: InvoiceRow,
  file: UploadedFile,
): Promise<void> {
  await db
    .insertInto('invoiceFiles')
    .values({ ...file, invoiceId: invoice.id, accountId: invoice.accountId })
    .onConflict((conflict) =>
      conflict
        .columns(['invoiceId', 'document', 'format'])
        .doUpdateSet((eb) => ({ content: eb.ref('excluded.content') })),
    )
    .execute();
}

/** An uploaded file shows that the tax system has the invoice already. */
export async function hasUploadedFile({ db }: Context, invoiceId: string): Promise<boolean> {
  const file = await db
    .selectFrom('invoiceFiles')
    .select('format')
    .where('invoiceId', '=', invoiceId)
    .executeTakeFirst();
  return file !== undefined;
}

export async function deleteUnpublishedFiles({ db }: Context, invoiceId: string): Promise<void> {
  await db
    .deleteFrom('invoiceFiles')
    .where('invoiceId', '=', invoiceId)
    .where((eb) => eb.not(IS_PUBLISHED))
    .execute();
}

function getFileName(
  { id, number, redLetterNumber }: InvoiceRow,
  { document, format }: InvoiceFile,
): string {
  return document === 'original'
    ? `invoice-${number ?? id}.${format}`
    : `red-letter-invoice-${redLetterNumber}.${format}`;
}

export async function listPublishedFiles(
  { db }: Context,
  invoice: InvoiceRow,
  { document, format }: Partial<InvoiceFile>,
): Promise<NamedFile[]> {
  const files = await db
    .selectFrom('invoiceFiles')
    .select(['document', 'format', 'content'])
    .where((eb) => eb.and({ invoiceId: invoice.id, document, format }))
    .where(IS_PUBLISHED)
    .orderBy('format')
    .execute();

  return files.map((file) => ({
    fileName: getFileName(invoice, file),
    contentType: INVOICE_CONTENT_TYPES[file.format],
    content: file.content,
  }));
}

export async function isFilePublished(
  context: Context,
  invoice: InvoiceRow,
  file: UploadedFile,
): Promise<boolean> {
  const files = await listPublishedFiles(context, invoice, file);
  return files.some(({ content }) => content.equals(file.content));
}

export async function getInvoiceFile(
  context: Context,
  invoiceId: string,
  key: InvoiceFile,
): Promise<NamedFile> {
  const [file] = await listPublishedFiles(context, await getInvoiceRow(context, invoiceId), key);
  if (!file)
    throw new ApiError(
      'not_found',
      `Invoice ${invoiceId} has no ${key.document} ${key.format} file`,
    );
  return file;
}

/** Idempotent. Adds a format to a published document too, but replaces none there. */
export async function uploadInvoiceFile(
  context: Context,
  invoiceId: string,
  key: InvoiceFile,
  body: Uint8Array,
): Promise<void> {
  const file = await parseUpload(key, body);

  await runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoice(transaction, invoiceId);
    const isAboutToBeIssued = invoice.state === 'submitted' && file.document === 'original';
    if (!isAboutToBeIssued && !wasInvoiceIssued(invoice)) throw createStateConflictError(invoice);

    const [publishedFile] = await listPublishedFiles(transaction, invoice, file);
    if (publishedFile && !publishedFile.content.equals(file.content)) {
      throw new ApiError(
        'conflict',
        `Invoice ${invoiceId} has another ${key.document} ${key.format} file`,
      );
    }
    if (!publishedFile) await saveInvoiceFile(transaction, invoice, file);
  });
}
