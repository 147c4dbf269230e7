import type { Routes } from '@angular/router';
import chart from 'lucide-static/icons/chart-column.svg';
import contact from 'lucide-static/icons/contact-round.svg';
import fileUp from 'lucide-static/icons/file-up.svg';
import landmark from 'lucide-static/icons/landmark.svg';
import messages from 'lucide-static/icons/messages-square.svg';
import newspaper from 'lucide-static/icons/newspaper.svg';
import tower from 'lucide-static/icons/radio-tower.svg';
import shield from 'lucide-static/icons/shield-check.svg';
import users from 'lucide-static/icons/users.svg';
import type { AdminScope } from '../../src/shared/contract/admin';
import type { Feature } from '../../src/shared/contract/operator';
import { BRAND } from '../shared/brand';
import type { Text } from '../shared/language';

export interface Section {
  path: string;
  label: Text;
  icon: string;
  /** Any of these opens it. */
  scopes: AdminScope[];
  /** It exists only if the operator offers this. */
  feature?: Feature;
  routes: Routes;
}

const ALL: Section[] = [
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
    path: 'outages',
    label: { en: 'Outages', de: 'Störungen' },
    icon: tower,
    scopes: ['support'],
    routes: [{ path: '', loadComponent: async () => (await import('./outages/outages.page')).OutagesPage }],
  },
  {
    path: 'content',
    label: { en: 'Content', de: 'Inhalte' },
    icon: newspaper,
    scopes: ['content'],
    routes: [{ path: '', loadComponent: async () => (await import('./content/content.page')).ContentPage }],
  },
  {
    path: 'forum',
    label: { en: 'Forum', de: 'Forum' },
    icon: shield,
    scopes: ['moderation'],
    feature: 'forum',
    routes: [{ path: '', loadComponent: async () => (await import('./forum/forum.page')).ForumPage }],
  },
  {
    path: 'imports',
    label: { en: 'Imports', de: 'Importe' },
    icon: fileUp,
    scopes: ['customers', 'billing', 'content'],
    routes: [{ path: '', loadComponent: async () => (await import('./imports/imports.page')).ImportsPage }],
  },
  {
    path: 'money',
    label: { en: 'Money and orders', de: 'Geld und Aufträge' },
    icon: landmark,
    scopes: ['billing', 'orders'],
    routes: [{ path: '', loadComponent: async () => (await import('./money/money.page')).MoneyPage }],
  },
  {
    path: 'overview',
    label: { en: 'Overview', de: 'Überblick' },
    icon: chart,
    scopes: ['billing', 'support', 'content'],
    routes: [
      { path: '', loadComponent: async () => (await import('./overview/overview.page')).OverviewPage },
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

/** The rail, from the top. A person starts at the first that their role opens. */
export const SECTIONS = ALL.filter(({ feature }) => !feature || BRAND.features[feature]);
