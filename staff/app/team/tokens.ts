import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import key from 'lucide-static/icons/key-round.svg';
import type { AdminToken, IssuedAdminToken } from '../../../src/shared/contract/admin';
import { COMMON } from '../../shared/texts/common.texts';
import { TEAM } from '../../shared/texts/team.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { SecretDialog } from '../../shared/ui/secret-dialog';
import { Column, Table } from '../../shared/ui/table';
import { TeamStore } from '../../store/team.store';
import { TokenDialog } from './token-dialog';

@Component({
  selector: 'staff-tokens',
  imports: [Column, Empty, IonButton, Loaded, Table, WhenPipe],
  template: `
    <ion-button class="end" (click)="make()">{{ t.makeToken }}</ion-button>
    <staff-loaded [query]="store.tokens">
      @let tokens = store.tokens.items();
      <staff-table [label]="t.tokens" [rows]="tokens">
        <span *column="t.name of tokens; sort: 'name'; let token" class="figure">{{ token.name }}</span>
        <span *column="t.scopes of tokens; let token">{{ token.scopes.join(', ') }}</span>
        <span *column="t.expires of tokens; sort: 'expiresAt'; let token" class="figure quiet">
          {{ token.expiresAt ? (token.expiresAt | when: 'medium') : '' }}
        </span>
        <span *column="t.state of tokens; let token" class="lamp" [attr.data-tone]="tones[stateOf(token)]">
          {{ t[stateOf(token)] }}
        </span>
        <ng-container *column="common.actions of tokens; align: 'end'; let token">
          @if (!token.revokedAt) {
            <ion-button size="small" fill="clear" color="danger" (click)="revoke(token)">{{
              t.revoke
            }}</ion-button>
          }
        </ng-container>
        <staff-empty [icon]="key" [text]="t.noTokens" />
      </staff-table>
    </staff-loaded>
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Tokens {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(TeamStore);
  protected readonly t = TEAM;
  protected readonly common = COMMON;
  protected readonly key = key;
  protected readonly tones = { active: 'good', expired: 'bad', revoked: 'quiet' };

  protected stateOf({ revokedAt, expiresAt }: AdminToken): 'active' | 'expired' | 'revoked' {
    if (revokedAt) return 'revoked';
    return expiresAt && Date.parse(expiresAt) <= Date.now() ? 'expired' : 'active';
  }

  protected async make(): Promise<void> {
    const options = { label: TEAM.makeToken };
    const made = await this.dialogs.open<TokenDialog, IssuedAdminToken>(
      TokenDialog,
      { store: this.store },
      options,
    );
    if (!made) return;
    const inputs = { heading: made.name, advice: TEAM.tokenAdvice, secret: made.token };
    await this.dialogs.open(SecretDialog, inputs, { label: made.name });
  }

  protected async revoke({ name }: AdminToken): Promise<void> {
    await this.dialogs.confirm({
      heading: TEAM.revokeHeading(name),
      effects: [TEAM.revokeEffect],
      confirmLabel: TEAM.revoke,
      danger: true,
      run: () => this.store.revokeToken(name),
    });
  }
}
