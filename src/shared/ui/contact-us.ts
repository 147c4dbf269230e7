import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { dialLink } from '../../utils/contact-links';
import { BRAND } from '../brand';
import { TextPipe } from './pipes';

/** For the screens outside the tabs, from which Contact cannot be reached. */
@Component({
  selector: 'app-contact-us',
  imports: [TextPipe],
  template: `
    <span>{{ 'shell.needHelp' | t }}</span>
    <a class="figure" [href]="dial">{{ contacts.phone }}</a>
    <a [href]="'mailto:' + contacts.email">{{ contacts.email }}</a>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      gap: 0 20px;
      text-align: center;
    }
    span {
      flex-basis: 100%;
    }
    a {
      display: flex;
      align-items: center;
      min-height: 44px;
      overflow-wrap: anywhere;
      white-space: normal;
    }
  `,
  host: { class: 'footnote' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContactUs {
  protected readonly contacts = inject(BRAND).contacts;
  protected readonly dial = dialLink(this.contacts.phone);
}
