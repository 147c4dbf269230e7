import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'app-set-password-page',
  imports: [Page, TextPipe],
  template: `<app-page [heading]="'shell.brand' | t" />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SetPasswordPage {}
