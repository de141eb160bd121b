/** Per client address and server process. */
export const MAX_UNAUTHENTICATED_SOCKETS = 100;

/** Counts the open sockets that have not authenticated yet. */
export class UnauthenticatedLimit {
  private readonly socketsByAddress = new Map<string, Set<object>>();

  /** Returns false, and adds nothing, if `clientAddress` is at the limit. */
  addSocket(clientAddress: string, socket: object): boolean {
    const sockets = this.socketsByAddress.get(clientAddress) ?? new Set();
    if (sockets.size >= MAX_UNAUTHENTICATED_SOCKETS) return false;

    this.socketsByAddress.set(clientAddress, sockets.add(socket));
    return true;
  }

  removeSocket(clientAddress: string, socket: object): void {
    const sockets = this.socketsByAddress.get(clientAddress);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.socketsByAddress.delete(clientAddress);
  }
}
