import type { Routes } from '@angular/router';
import contact from 'lucide-static/icons/contact-round.svg';
import messages from 'lucide-static/icons/messages-square.svg';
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
    path: 'customers',
    label: { en: 'Customers', de: 'Kunden' },
    icon: contact,
    scopes: ['care'],
    routes: [
      { path: '', loadComponent: async () => (await import('./customers/customers.page')).CustomersPage },
      {
        path: ':username',
        loadComponent: async () => (await import('./customers/customer.page')).CustomerPage,
      },
    ],
  },
  {
    path: 'conversations',
    label: { en: 'Conversations', de: 'Anfragen' },
    icon: messages,
    scopes: ['support'],
    routes: [
      {
        path: '',
        loadComponent: async () => (await import('./conversations/conversations.page')).ConversationsPage,
        children: [
          {
            path: ':id',
            loadComponent: async () => (await import('./conversations/conversation-view')).ConversationView,
          },
        ],
      },
    ],
  },
  {
    path: 'team',
    label: { en: 'Team', de: 'Team' },
    icon: users,
    scopes: ['system'],
    routes: [{ path: '', loadComponent: async () => (await import('./team/team.page')).TeamPage }],
  },
];
