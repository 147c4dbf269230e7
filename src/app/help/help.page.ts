import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'app-help-page',
  imports: [Page, TextPipe],
  template: `<app-page [heading]="'shell.tabs.help' | t" />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HelpPage {}
