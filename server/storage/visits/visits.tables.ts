export interface VisitsTables {
  visitSlots: {
    id: string;
    startsAt: Date;
    endsAt: Date;
    places: number;
    /** Beginnings of postcodes, in capitals and without spaces. None means everywhere. */
    postcodes: string[];
  };
  visits: {
    reportId: number;
    /** Null once the visit is called off. The row stays, so that `revision` goes on rising. */
    slotId: string | null;
    revision: number;
  };
}
