import type { Routes } from '@angular/router';
import users from 'lucide-static/icons/users.svg';
import type { AdminScope } from '../../src/shared/contract/admin';
import type { Text } from '../shared/language';

export interface Section {
  path: string;
  label: Text;
  icon: string;
  /** Any of these opens it. */
  scopes: AdminScope[];
  routes: Routes;
}

/** The rail, from the top. A person starts at the first that their role opens. */
export const SECTIONS: Section[] = [
  {
    path: 'team',
    label: { en: 'Team', de: 'Team' },
    icon: users,
    scopes: ['system'],
    routes: [{ path: '', loadComponent: async () => (await import('./team/team.page')).TeamPage }],
  },
];
