import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'app-sign-in-page',
  imports: [Page, TextPipe],
  template: `<app-page [heading]="'shell.signIn' | t" />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInPage {}
