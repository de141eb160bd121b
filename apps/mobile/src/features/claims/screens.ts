import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { ClaimsScreen } from './claims-screen';
import { ClaimDetailScreen } from './detail/claim-detail-screen';
import { AnswerScreen } from './form/answer-screen';
import { NewClaimScreen } from './form/new-claim-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Claims: undefined;
    ClaimDetail: { claimId: string };
    ClaimAnswer: { claimId: string };
    NewClaim: { orderId: string };
  }
}

export const CLAIM_SCREENS: ScreenDefinitions = {
  Claims: { component: requireSignIn(ClaimsScreen), linking: 'claims' },
  ClaimDetail: { component: requireSignIn(ClaimDetailScreen), linking: 'claims/:claimId' },
  ClaimAnswer: {
    component: requireMember('dispatch', AnswerScreen),
    linking: 'claims/:claimId/answer',
  },
  NewClaim: {
    component: requireMember('dispatch', NewClaimScreen),
    linking: 'orders/:orderId/claim',
  },
};
