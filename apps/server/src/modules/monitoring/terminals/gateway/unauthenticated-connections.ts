import maxBy from 'lodash/maxBy';

/**
 * Bounds the connections that have yet to authenticate. Thousands of terminals can share the address
 * of a mobile network's NAT, so an address has no limit of its own until the total is reached.
 */
export class UnauthenticatedConnections<Connection> {
  private readonly connectionsByAddress = new Map<string, Set<Connection>>();
  private readonly addressesByConnection = new Map<Connection, string>();

  constructor(private readonly maxCount: number) {}

  /** Past `maxCount`, removes and returns the oldest connection of the address that has the most. */
  addConnection(connection: Connection, address: string): Connection | undefined {
    const connections = this.connectionsByAddress.get(address) ?? new Set();
    this.connectionsByAddress.set(address, connections.add(connection));
    this.addressesByConnection.set(connection, address);
    if (this.addressesByConnection.size <= this.maxCount) return undefined;

    const [evicted = connection] =
      maxBy([...this.connectionsByAddress.values()], ({ size }) => size) ?? [];
    this.removeConnection(evicted);
    return evicted;
  }

  removeConnection(connection: Connection): void {
    const address = this.addressesByConnection.get(connection);
    if (address === undefined) return;

    this.addressesByConnection.delete(connection);
    const connections = this.connectionsByAddress.get(address);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByAddress.delete(address);
  }
}
