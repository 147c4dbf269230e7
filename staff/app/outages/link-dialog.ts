import { ChangeDetectionStrategy, Component, input, type OnInit } from '@angular/core';
import { FormControl } from '@angular/forms';
import type { ReportBunch } from '../../../src/shared/contract/reports';
import { Submission } from '../../shared/submission';
import { OUTAGES } from '../../shared/texts/outages.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { Choice } from '../../shared/ui/tabs';
import type { OutagesStore } from '../../store/outages.store';

@Component({
  selector: 'staff-link-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="t.link" [submission]="link">
      <staff-field [control]="noticeId" [label]="t.notice" [choices]="notices()" />
      <ul class="effects">
        <li>{{ t.linkEffect(bunch().reportIds.length) }}</li>
      </ul>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LinkDialog implements OnInit {
  readonly store = input.required<OutagesStore>();
  readonly bunch = input.required<ReportBunch>();
  readonly notices = input.required<Choice[]>();

  protected readonly t = OUTAGES;
  protected readonly noticeId = new FormControl('', { nonNullable: true });
  protected readonly link = new Submission(() =>
    this.store().link(this.noticeId.value, this.bunch().reportIds),
  );

  ngOnInit(): void {
    this.noticeId.setValue(this.notices()[0]?.value ?? '');
  }
}
