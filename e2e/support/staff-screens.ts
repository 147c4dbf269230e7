import type { Demo } from '../../sandbox/demo-server';

export interface StaffScreen {
  name: string;
  /** Under `/staff/`, on the demo's content. */
  path: string | ((demo: Demo) => Promise<string>);
}

/** Every screen of the staff app, and each tab of one. The walk fails if the rail has a section that this lacks. */
export const STAFF_SCREENS: StaffScreen[] = [
  { name: 'team', path: 'team' },
  { name: 'tokens', path: 'team?tab=tokens' },
  { name: 'audit-log', path: 'team?tab=audit' },
  { name: 'preferences', path: 'preferences' },
  { name: 'nothing-here', path: 'no-such-screen' },
];
