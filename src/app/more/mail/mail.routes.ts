import { inject } from '@angular/core';
import type { CanActivateFn, Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { MailDraftsStore } from '../../../store/more/mail-drafts.store';
import { MailSessionStore } from '../../../store/more/mail-session.store';
import { ComposePage } from './compose.page';
import { MailboxPage } from './mailbox.page';
import { MessagePage } from './message.page';

const restored: CanActivateFn = async () => {
  await Promise.all([inject(MailSessionStore).restore(), inject(MailDraftsStore).restore()]);
  return true;
};
const canActivate = [withTexts('mail'), restored];

// One chunk, so that a customer who loses the connection while reading can still write an answer.
export const mailRoutes: Routes = [
  { path: '', pathMatch: 'full', canActivate, component: MailboxPage },
  { path: 'messages/:id', canActivate, component: MessagePage },
  { path: 'drafts/:id', canActivate, component: ComposePage },
];
