import type { Generated } from 'kysely';

export interface ContestsTables {
  contests: {
    id: string;
    title: string;
    rules: string;
    prize: string;
    endsAt: Date;
    winnerCount: number;
    /** Made with the contest and secret until its draw. */
    seed: string;
  };
  contestEntries: {
    contestId: string;
    ticket: string;
    personId: number | null;
    enteredAt: Date;
    /** Nobody held it at the draw. */
    leftOut: Generated<boolean>;
  };
  contestDraws: {
    contestId: string;
    drawnAt: Date;
    ticketCount: number;
    ticketsHash: string;
    winningTickets: string[];
  };
}
