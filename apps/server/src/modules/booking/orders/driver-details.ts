import { ApiError, type OrderRequest } from '@coldchain/contract';
import { areStopPiecesValid, isAppointmentBeforePickup } from '@coldchain/domain';
import map from 'lodash/map';

export function assertValidDriverDetails(request: OrderRequest): void {
  const stopPieces = map(request.stops, 'pieces');
  if (!areStopPiecesValid(stopPieces, request.pieces)) {
    const message = `stops[].pieces ${JSON.stringify(stopPieces)} must all be set and add up to pieces (${request.pieces})`;
    throw new ApiError('invalid_request', message);
  }

  const appointmentAt = request.warehouseDelivery?.appointmentAt;
  if (isAppointmentBeforePickup(appointmentAt, request)) {
    const message = `warehouseDelivery.appointmentAt (${appointmentAt}) must be after windowStart (${request.windowStart})`;
    throw new ApiError('invalid_request', message);
  }
}
