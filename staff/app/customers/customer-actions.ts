import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import { COMMON } from '../../shared/texts/common.texts';
import { ACTIONS } from '../../shared/texts/customer-actions.texts';
import { LEDGER } from '../../shared/texts/ledger.texts';
import type { Confirmation } from '../../shared/ui/confirm-dialog';
import { Dialogs, type Done } from '../../shared/ui/dialogs';
import { CustomerStore } from '../../store/customer.store';
import { SearchStore } from '../../store/search.store';
import { SessionStore } from '../../store/session.store';
import { DetailsDialog } from './details-dialog';
import { PaymentDialog } from './payment-dialog';

/** Each shows its effect first, and takes a reason. A refund starts from its payment. */
@Component({
  selector: 'staff-customer-actions',
  imports: [IonButton],
  template: `
    @let details = summary().details;
    <ion-button size="small" fill="outline" (click)="correct()">{{ t.correct }}</ion-button>
    @if (session.may('billing')) {
      <ion-button size="small" fill="outline" (click)="recordPayment()">{{ ledger.record }}</ion-button>
    }
    @if (details.email; as email) {
      <ion-button size="small" fill="outline" (click)="invite(email)">{{ t.invite }}</ion-button>
    }
    @if (summary().devices.length > 0) {
      <ion-button size="small" fill="outline" (click)="endSessions()">{{ t.endSessions }}</ion-button>
    }
    @if (summary().hasSecondStep) {
      <ion-button size="small" fill="outline" (click)="clearSecondStep()">{{ t.clearSecondStep }}</ion-button>
    }
    @if (details.state !== 'closed') {
      <ion-button size="small" fill="outline" (click)="suspend(details.state === 'active')">
        {{ details.state === 'active' ? t.suspend : t.resume }}
      </ion-button>
    }
    <ion-button size="small" fill="outline" (click)="export()">{{ t.export }}</ion-button>
    @if (session.may('erasure')) {
      <ion-button size="small" fill="outline" color="danger" (click)="erase()">{{ t.erase }}</ion-button>
    }
  `,
  host: { class: 'cluster', role: 'group', '[attr.aria-label]': 'common.actions' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CustomerActions {
  readonly summary = input.required<CustomerSummary>();

  private readonly store = inject(CustomerStore);
  private readonly search = inject(SearchStore);
  private readonly dialogs = inject(Dialogs);
  private readonly router = inject(Router);

  protected readonly session = inject(SessionStore);
  protected readonly t = ACTIONS;
  protected readonly ledger = LEDGER;
  protected readonly common = COMMON;

  protected async correct(): Promise<void> {
    const details = await this.dialogs.attempt(this.store.readDetails(this.summary().details.username));
    if (details)
      this.report(
        await this.dialogs.open(DetailsDialog, { store: this.store, details }, { label: ACTIONS.correct }),
      );
  }

  protected async recordPayment(): Promise<void> {
    const inputs = { store: this.store, summary: this.summary() };
    this.report(await this.dialogs.open(PaymentDialog, inputs, { label: LEDGER.record }));
  }

  protected async invite(email: string): Promise<void> {
    const { username } = this.summary().details;
    const run = (reason: string): Promise<void> => this.store.act('invite', username, reason);
    this.report(await this.ask(ACTIONS.invite, { effects: [ACTIONS.inviteEffect(email)], run }));
  }

  protected async endSessions(): Promise<void> {
    const { username, name } = this.summary().details;
    const run = (reason: string): Promise<void> => this.store.act('endSessions', username, reason);
    this.report(
      await this.ask(ACTIONS.endSessions, { effects: [ACTIONS.signsOut(name), ACTIONS.passwordStays], run }),
    );
  }

  protected async clearSecondStep(): Promise<void> {
    if (!this.store.mayChangeSignIn()) return this.dialogs.toast(ACTIONS.verifyFirst);
    const { username, name } = this.summary().details;
    const run = (reason: string): Promise<void> => this.store.act('clearSecondStep', username, reason);
    const effects = [ACTIONS.signsOut(name), ACTIONS.passwordAlone];
    this.report(await this.ask(ACTIONS.clearSecondStep, { effects, danger: true, run }));
  }

  protected async suspend(suspends: boolean): Promise<void> {
    const details = await this.dialogs.attempt(this.store.readDetails(this.summary().details.username));
    if (!details) return;
    const run = (reason: string): Promise<void> =>
      this.store.correct(details, { state: suspends ? 'suspended' : 'active' }, reason);
    const effects = [suspends ? ACTIONS.suspendEffect : ACTIONS.resumeEffect, ACTIONS.stands];
    this.report(
      await this.ask(suspends ? ACTIONS.suspend : ACTIONS.resume, { effects, danger: suspends, run }),
    );
  }

  protected async export(): Promise<void> {
    const { username, name } = this.summary().details;
    const effects = [ACTIONS.exportEffect(name), ACTIONS.exportCare];
    await this.ask(ACTIONS.export, { effects, run: (reason) => this.store.export(username, reason) });
  }

  protected async erase(): Promise<void> {
    const { username, name } = this.summary().details;
    const effects = [ACTIONS.eraseEffect(name), ACTIONS.eraseKeeps, ACTIONS.final];
    const erased = await this.ask(ACTIONS.erase, {
      effects,
      danger: true,
      run: (reason) => this.store.erase(username, reason),
    });
    if (!erased) return;
    await this.router.navigate(['/customers'], { replaceUrl: true });
    this.search.forget(username);
    await this.dialogs.toast(ACTIONS.erased(erased.keptAs));
  }

  private ask<Result>(
    action: string,
    confirmation: Pick<Confirmation<Result>, 'effects' | 'danger' | 'run'>,
  ): Promise<Done<Result> | undefined> {
    const heading = `${action}: ${this.summary().details.name}`;
    return this.dialogs.confirm({ ...confirmation, heading, confirmLabel: action, needsReason: true });
  }

  private report(outcome: unknown): void {
    if (outcome) void this.dialogs.toast(ACTIONS.done);
  }
}
