import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { SessionStore } from '../../store/session.store';
import { SignInInvitation } from './sign-in-invitation';

@Component({
  selector: 'app-overview-page',
  imports: [Page, SignInInvitation, TextPipe],
  template: `
    <app-page [heading]="'shell.tabs.account' | t">
      @if (!session.signedIn()) {
        <app-sign-in-invitation />
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OverviewPage {
  protected readonly session = inject(SessionStore);
}
