import { ChangeDetectionStrategy, Component } from '@angular/core';
import { RouterLink } from '@angular/router';
import lock from 'lucide-static/icons/lock.svg';
import { FRAME } from '../../shared/texts/frame.texts';
import { Empty } from '../../shared/ui/empty';
import { Screen } from '../../shared/ui/screen';

@Component({
  selector: 'staff-nothing-here',
  imports: [Empty, RouterLink, Screen],
  template: `
    <staff-screen [heading]="t.notAvailable">
      <staff-empty [icon]="lock" [text]="t.nothingHere">
        <a routerLink="/">{{ t.toStart }}</a>
      </staff-empty>
    </staff-screen>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NothingHerePage {
  protected readonly t = FRAME;
  protected readonly lock = lock;
}
