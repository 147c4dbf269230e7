import type { StaffReport } from '../../../src/shared/contract/status';

export interface StatusEvents {
  'report.created': StaffReport;
}
