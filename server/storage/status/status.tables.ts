import type { Generated } from 'kysely';
import type { Notice, Report, ReportState, ReportSubject } from '../../../src/shared/contract/status';

export interface StatusTables {
  notices: Pick<Notice, 'id' | 'kind' | 'title' | 'services' | 'areas'> & {
    body: Notice['title'] | null;
    startsAt: Date;
    endsAt: Date | null;
    updatedAt: Date;
    resolvedAt: Date | null;
  };
  reports: {
    id: Generated<number>;
    writeId: string;
    accountId: number;
    /** Who wrote it. */
    personId: number;
    subject: ReportSubject;
    description: string;
    state: Generated<ReportState>;
    replies: Generated<Report['replies']>;
    createdAt: Date;
    updatedAt: Date;
  };
}
