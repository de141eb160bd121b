import { claimEndpoints } from '@coldchain/contract';

import type { Feature } from '../../../platform/feature';
import { defineRoutes } from '../../../platform/http/routes';
import { defineExpiryTask } from '../../../platform/jobs/expired-rows';
import { getClaimReceiptImage, getClaimReport } from './claim-evidence';
import { getClaimPhoto, uploadClaimPhoto } from './claim-photos';
import { getClaimPreview } from './claim-terms';
import {
  approveClaim,
  recordClaimTransfer,
  rejectClaim,
  requestClaimInformation,
} from './decide-claim';
import { fileClaim, type ReportExporter } from './file-claim';
import { getClaim, listClaims } from './read-claims';
import { answerClaim, setClaimPayee, withdrawClaim } from './update-claim';

export function createClaimsFeature(exportReport: ReportExporter): Feature {
  return {
    routes: defineRoutes(claimEndpoints, {
      listClaims: (context, { query }) =>
        listClaims(context, { ...query, accountId: context.accountId }, 'desc'),
      getClaim: (context, { params }) => getClaim(context, params.claimId),
      getClaimReport: (context, { params }) => getClaimReport(context, params.claimId),
      getClaimPhoto: (context, { params, query }) => getClaimPhoto(context, params, query.size),

      getClaimPreview: (context, { params }) => getClaimPreview(context, params.orderId),
      uploadClaimPhoto: (context, input) => uploadClaimPhoto(context, input.params.orderId, input),
      fileClaim: (context, { params, body }) =>
        fileClaim(context, exportReport, { ...params, ...body }),
      answerClaim: (context, { params, body }) => answerClaim(context, params.claimId, body),
      withdrawClaim: (context, { params }) => withdrawClaim(context, params.claimId),
      setClaimPayee: (context, { params, body }) => setClaimPayee(context, params.claimId, body),

      listClaimsForOperations: (context, { query }) => listClaims(context, query, 'asc'),
      getClaimForOperations: (context, { params }) => getClaim(context, params.claimId),
      getClaimReportForOperations: (context, { params }) => getClaimReport(context, params.claimId),
      getClaimPhotoForOperations: (context, { params, query }) =>
        getClaimPhoto(context, params, query.size),
      getClaimReceiptImage: (context, { params }) => getClaimReceiptImage(context, params),
      requestClaimInformation: (context, { params, body }) =>
        requestClaimInformation(context, params.claimId, body),
      rejectClaim: (context, { params, body }) => rejectClaim(context, params.claimId, body.reason),
      approveClaim: (context, { params, body }) => approveClaim(context, params.claimId, body),
      recordClaimTransfer: (context, { params, body }) =>
        recordClaimTransfer(context, params.claimId, body),
    }),
    tasks: [defineExpiryTask('claimPhotos')],
  };
}
