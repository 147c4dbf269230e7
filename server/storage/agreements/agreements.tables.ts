import type { Generated } from 'kysely';
import type { Agreement } from '../../../src/shared/contract/agreements';
import type { AgreedPart } from '../../../src/utils/instalments';

export interface AgreementsTables {
  agreements: Pick<Agreement, 'kind' | 'state' | 'currency'> & {
    id: Generated<number>;
    writeId: string;
    accountId: number;
    /** Null if the policy granted it. */
    grantedBy: string | null;
    /** While an instalment is missed: the last day on which it can be made up. */
    endsAfter: string | null;
    createdAt: Date;
  };
  /** What falls due on each bill, and when. The bills themselves stay as the billing system has them. */
  agreementParts: AgreedPart & { agreementId: number };
}
