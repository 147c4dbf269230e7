import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Router } from '@angular/router';
import shieldBan from 'lucide-static/icons/shield-ban.svg';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import { Confirm } from '../../../shared/ui/confirm';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { ServicesStore } from '../../../store/account/services.store';
import { blockQuestion } from './block-question';

@Component({
  selector: 'app-lost-phone',
  imports: [FailureBanner, Icon, TextPipe],
  template: `
    @if (isOffered && lines().length > 0) {
      <div class="rows continued">
        <button type="button" class="row" [attr.aria-busy]="block.busy()" (click)="block.run()">
          <app-icon [svg]="icons.shieldBan" />
          <span class="row-main row-title">{{ 'services.lost.title' | t }}</span>
        </button>
      </div>
      <app-failure class="pad" [of]="block.failure()" />
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LostPhone {
  private readonly store = inject(ConnectionsStore);
  private readonly connections = inject(ServicesStore).connections;
  private readonly confirm = inject(Confirm);
  private readonly router = inject(Router);

  protected readonly icons = { shieldBan };
  protected readonly isOffered = inject(BRAND).features.simBlock;
  protected readonly lines = computed(
    () => this.connections.value()?.filter(({ kind }) => kind === 'mobile') ?? [],
  );
  /** With one mobile line it takes two taps. With several, the customer picks one first. */
  protected readonly block = action(async () => {
    const [line, another] = this.lines();
    if (!line || another) return void this.router.navigate(['/account/connections']);
    if (!(await this.confirm.ask(blockQuestion(line.displayNumber)))) return;
    await this.store.block(line.id);
    await this.router.navigate(['/account/connections', line.id]);
  });
}
