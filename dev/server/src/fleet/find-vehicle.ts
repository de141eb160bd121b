import type { ApiClient, Trip, Vehicle } from '@coldchain/contract';

export async function findVehicle(api: ApiClient, trip: Trip, cursor?: number): Promise<Vehicle> {
  const { items, nextCursor } = await api.listVehicles({ query: { limit: 100, cursor } });
  const vehicle = items.find(({ id }) => id === trip.vehicleId);
  if (vehicle) return vehicle;
  if (nextCursor === null) throw new Error(`Vehicle ${trip.vehicleId} is not in the fleet`);
  return findVehicle(api, trip, nextCursor);
}
