import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'app-contact-page',
  imports: [Page, TextPipe],
  template: `<app-page back="/more" [heading]="'more.contact' | t" />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContactPage {}
