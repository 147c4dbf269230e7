export interface ChannelRow {
  /** The channel's id in the XMLTV feed. */
  id: string;
  number: number | null;
  name: string;
  logoUrl: string | null;
}

export interface TvTables {
  /** What staff say about a channel. It wins over the feed, which therefore cannot overwrite it. */
  channels: ChannelRow;
  feedChannels: ChannelRow & { position: number };
  /** Numbers that the server gave to channels without one. They outlast the channel, which may come back. */
  spareChannelNumbers: { id: string; number: number };
  /** The time that each file of listings covered on each channel. */
  listingSpans: { channelId: string; coveredFrom: Date; coveredTo: Date };
  programmes: {
    id: number;
    channelId: string;
    startsAt: Date;
    /** Null when the feed gave none. It is worked out on reading, since the successor may come in a later file. */
    endsAt: Date | null;
    title: string;
    subtitle: string | null;
    category: string | null;
    otherCategories: string | null;
    description: string | null;
    isSport: boolean;
  };
  movies: {
    id: string;
    title: string;
    posterUrl: string | null;
    synopsis: string | null;
    availableFrom: string;
    /** In the minor units of the operator's currency. */
    price: number | null;
    watchUrl: string | null;
  };
}
