export interface OverviewTables {
  /** Only sums are kept, so nothing here says who used the app. */
  accountCounts: { day: string; inUse: number; total: number };
}
