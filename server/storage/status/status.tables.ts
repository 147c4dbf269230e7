import type { Notice } from '../../../src/shared/contract/status';

export interface StatusTables {
  notices: Pick<Notice, 'id' | 'kind' | 'title' | 'services' | 'areas'> & {
    body: Notice['title'] | null;
    startsAt: Date;
    endsAt: Date | null;
    updatedAt: Date;
    resolvedAt: Date | null;
    /** New each time that the id is published afresh, so that customers are told again. */
    episode: string;
    /** What its customers were last told, which spares the job from working out again whom it touches. */
    told: 'announced' | 'over' | null;
    /** Staff's own answer to the linked reports. */
    reply: Notice['title'] | null;
  };
  noticeFollowers: { noticeId: string; personId: number };
}
