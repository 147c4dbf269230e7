import { inject } from '@angular/core';
import type { CanActivateFn, Routes } from '@angular/router';
import { BalanceStore } from '../../store/account/balance.store';
import { BillsStore } from '../../store/account/bills.store';
import { signedIn } from '../guards';
import { OverviewPage } from './overview.page';

/** Reading them first saves drawing a skeleton that would last one frame. */
const savedBills: CanActivateFn = async () => {
  await Promise.all([inject(BalanceStore).balance.restore(), inject(BillsStore).list.restore()]);
  return true;
};

/** This file and the overview are part of the first screen: load every other page lazily. */
export const accountRoutes: Routes = [
  { path: '', pathMatch: 'full', component: OverviewPage, canActivate: [savedBills] },
  {
    path: '',
    canActivateChild: [signedIn],
    loadChildren: async () => (await import('./inner.routes')).innerRoutes,
  },
];
