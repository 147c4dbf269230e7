import type { ReportState } from '../../../shared/contract/reports';
import type { Tone } from '../../../shared/ui/tone';

export type ShownState = ReportState | 'waiting' | 'sending' | 'refused';

export const REPORT_TONES: Record<ShownState, Tone> = {
  waiting: 'waiting',
  sending: 'waiting',
  refused: 'bad',
  received: 'neutral',
  'in-progress': 'waiting',
  resolved: 'good',
  closed: 'neutral',
};
