import type { Stop, Trip } from '@coldchain/contract';
import { formatChinaTime } from '@coldchain/domain';
import { formatNumber, formatTempTarget, TERMS } from '@coldchain/presentation';
import escapeMarkup from 'lodash/escape';
import truncate from 'lodash/truncate';
import sharp, { type OverlayOptions } from 'sharp';

import { FONT_PATH } from './font';

const TABLE_TOP = 150;
const ROW_HEIGHT = 56;
const MAX_VALUE_LENGTH = 28;

type ReceiptOrder = Pick<
  Trip,
  | 'number'
  | 'pickup'
  | 'goodsCategory'
  | 'goodsName'
  | 'tempBand'
  | 'tempRange'
  | 'pieces'
  | 'weightKg'
>;

function listRows(order: ReceiptOrder, stop: Stop): [label: string, value: string][] {
  return [
    ['发货地址', `${order.pickup.city} ${order.pickup.text}`],
    ['收货地址', `${stop.address.city} ${stop.address.text}`],
    [
      '货物',
      `${order.goodsName ?? TERMS[order.goodsCategory].zh}（${formatTempTarget(order, 'zh')}）`,
    ],
    ['整单数量', `${formatNumber(order.pieces)} 件，${formatNumber(order.weightKg)} kg`],
    ['到达时间', stop.arrivedAt ? formatChinaTime(stop.arrivedAt) : '—'],
  ];
}

/** The sheet of paper with its table grid, a scribble for a signature and the ring of a stamp. */
function buildFormSvg(rowCount: number): string {
  const gridRows = Array.from(
    { length: rowCount },
    (_, index) =>
      `<rect x="64" y="${TABLE_TOP + index * ROW_HEIGHT}" width="832" height="${ROW_HEIGHT}"/>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="660">
    <rect width="960" height="660" fill="#8d9299"/>
    <rect x="22" y="22" width="916" height="616" fill="#fbf8ee"/>
    <g fill="none" stroke="#444" stroke-width="1.5">
      ${gridRows.join('')}
      <path d="M220 ${TABLE_TOP}v${rowCount * ROW_HEIGHT}M220 556h330"/>
    </g>
    <path fill="none" stroke="#1d3f94" stroke-width="4" stroke-linecap="round"
      d="M250 535c30-70 62-80 48-30s-34 56 6 22 44-48 38-16 16 22 36-6 20 40 48 12 22-34 30-10 34 14 66-10"/>
    <circle cx="770" cy="520" r="78" fill="none" stroke="#c8372d" stroke-width="5"/>
  </svg>`;
}

function buildTextLayer(
  text: string,
  {
    left,
    top,
    size = 22,
    color = '#222',
  }: { left: number; top: number; size?: number; color?: string },
): OverlayOptions {
  const markup = `<span foreground="${color}">${escapeMarkup(text)}</span>`;
  return {
    left,
    top,
    input: {
      text: { text: markup, font: `Noto Sans SC ${size}`, fontfile: FONT_PATH, rgba: true },
    },
  };
}

/** Draws a specimen of a signed delivery note as a JPEG. */
export async function drawReceipt(
  order: ReceiptOrder,
  stop: Stop,
): Promise<Uint8Array<ArrayBuffer>> {
  const rows = listRows(order, stop);
  const rowLayers = rows.flatMap(([label, value], index) => {
    const top = TABLE_TOP + index * ROW_HEIGHT + 17;
    return [
      buildTextLayer(label, { left: 84, top }),
      buildTextLayer(truncate(value, { length: MAX_VALUE_LENGTH }), { left: 240, top }),
    ];
  });

  const image = await sharp(Buffer.from(buildFormSvg(rows.length)))
    .composite([
      buildTextLayer('冷链运输签收单', { left: 64, top: 70, size: 40 }),
      buildTextLayer(`运单 ${order.number} · 第 ${stop.seq} 站`, { left: 630, top: 88 }),
      ...rowLayers,
      buildTextLayer('收货人签字', { left: 84, top: 530 }),
      buildTextLayer('模拟样张', { left: 714, top: 506, size: 28, color: '#c8372d' }),
    ])
    .jpeg()
    .toBuffer();
  return new Uint8Array(image);
}
