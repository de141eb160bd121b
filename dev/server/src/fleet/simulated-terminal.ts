import { randomInt } from 'node:crypto';

import type { ApiClient } from '@coldchain/contract';
import { SECOND, toInstant, type Instant } from '@coldchain/domain';
import type { GatewayAddress } from '@coldchain/server';
import gcoord from 'gcoord';

import { connectTerminal, type TerminalClient } from '../terminal/terminal-client';
import {
  buildBatchMessage,
  buildLocationMessage,
  type LocationSample,
} from '../terminal/terminal-messages';
import { SENSORS, type Measurement } from './measurements';

/** The JT/T 808 terminal of one simulated vehicle. Each of `SENSORS` is wired to a slot. */
export class SimulatedTerminal {
  private client?: Promise<TerminalClient>;
  private lastTimeMs = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly gatewayAddress: GatewayAddress,
    private readonly vehicleId: string,
  ) {}

  async sendMeasurements(measurements: Measurement[]): Promise<void> {
    const samples = measurements.map((measurement) => this.toSample(measurement));
    const [firstSample] = samples;
    const message =
      firstSample && samples.length === 1
        ? buildLocationMessage(firstSample)
        : buildBatchMessage(samples);

    this.client = this.ensureSession(this.client);
    await (await this.client).deliverMessage(message);
  }

  /** The simulator stores no auth code, so each connection is that of a newly enrolled terminal. */
  private async ensureSession(lastClient?: Promise<TerminalClient>): Promise<TerminalClient> {
    const openClient = await lastClient?.catch(() => undefined);
    if (openClient?.socket.writable) return openClient;

    const terminalId = `100${randomInt(1e8, 1e9)}`;
    await this.api.enrollTerminal({
      params: { vehicleId: this.vehicleId },
      body: { terminalId, probes: SENSORS.map((_, index) => index + 1) },
    });
    const client = await connectTerminal(this.gatewayAddress, { terminalId });
    await client.sendAuthentication(await client.sendRegistration());
    return client;
  }

  /** A location's time has whole seconds, and a vehicle can have only one report at each time. */
  private takeUnusedTime(at: Instant): Instant {
    this.lastTimeMs = Math.max(Date.parse(at), this.lastTimeMs + SECOND);
    return toInstant(this.lastTimeMs);
  }

  private toSample({ at, point, temperatures }: Measurement): LocationSample {
    const position: [number, number] = [point.lng, point.lat];
    const [lng, lat] = gcoord.transform(position, gcoord.BD09, gcoord.GCJ02);
    return {
      at: this.takeUnusedTime(at),
      position: { lat, lng, datum: 'gcj02' },
      temperatures: SENSORS.map(({ sensorId }) => temperatures[sensorId] ?? null),
    };
  }
}
