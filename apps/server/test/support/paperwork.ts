import { buffer } from 'node:stream/consumers';

import {
  createOperationsClient,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { sql } from 'kysely';
import zipObject from 'lodash/zipObject';
import PDFDocument from 'pdfkit';
import readExcelFile from 'read-excel-file/node';
import sharp from 'sharp';

export function createImage(width = 300, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createPdf(text = 'Invoice', options = {}) {
  const document = new PDFDocument(options).text(text);
  document.end();
  return buffer(document);
}

async function listWritableColumns(db, table) {
  const { rows } = await sql`
    select attname as name from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and attgenerated = '' and attidentity = ''
  `.execute(db);
  return sql.join(rows.map(({ name }) => sql.id(name)));
}

/** Adds `count` copies of a settled order and its payment. Booking each would take minutes. */
export async function cloneSettledOrder(stack, orderId, count) {
  const { db } = stack.server.context;
  const orderColumns = await listWritableColumns(db, 'orders');
  const paymentColumns = await listWritableColumns(db, 'payments');

  await sql`
    with copies as (
      insert into orders (${orderColumns})
      select ${orderColumns} from (
        select copy.* from orders, (select gen_random_uuid() as id from generate_series(1, ${count})) ids,
        jsonb_populate_record(orders, jsonb_build_object('id', ids.id, 'request_id', ids.id)) copy
        where orders.id = ${orderId}
      ) source
      returning id, number
    )
    insert into payments (${paymentColumns})
    select ${paymentColumns} from (
      select copy.* from payments, copies, jsonb_populate_record(payments, jsonb_build_object(
        'id', copies.id, 'provider_ref', copies.id, 'order_id', copies.id, 'order_number', copies.number
      )) copy
      where payments.order_id = ${orderId}
    ) source
  `.execute(db);
}

/** Returns each sheet of an .xlsx file as objects keyed by its header row. */
export async function readWorkbook(file) {
  const sheets = await readExcelFile(file);
  return sheets.map(({ data: [headers, ...rows] }) => rows.map((row) => zipObject(headers, row)));
}

/** A shipment whose coupon covers its whole price, so that it settles at unloading. */
export async function createFreeShipment(stack) {
  const coupons = [{ valueFen: 10_000_000, minOrderFen: 0, validDays: 1 }];
  await createOperationsClient(stack).setConfigOverride({
    body: { campaign: { enabled: true, coupons } },
  });

  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  return createUnloadedShipment(stack, { shipper, couponId: coupon.id });
}
