import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import tower from 'lucide-static/icons/radio-tower.svg';
import type { ReportBunch } from '../../../src/shared/contract/reports';
import type { Notice, PublishedNotice } from '../../../src/shared/contract/status';
import { noticeText, phaseOf } from '../../../src/utils/notices';
import { language } from '../../shared/language';
import { LINE_KINDS } from '../../shared/texts/customer.texts';
import { OUTAGES } from '../../shared/texts/outages.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Screen } from '../../shared/ui/screen';
import { OutagesStore } from '../../store/outages.store';
import { LinkDialog } from './link-dialog';
import { NoticeDialog } from './notice-dialog';
import { ResolveDialog } from './resolve-dialog';

const PHASES = ['ongoing', 'upcoming', 'over'];
const TONES = { ongoing: 'bad', upcoming: 'accent', over: 'good' };

@Component({
  selector: 'staff-outages',
  imports: [Empty, IonButton, Loaded, RouterLink, Screen, WhenPipe],
  providers: [OutagesStore],
  templateUrl: './outages.page.html',
  styles: `
    .board {
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 16px;
    }
    .panel {
      flex: 1 1 20rem;
    }
    .panel:first-child {
      flex: 3 1 32rem;
    }
    li.stack {
      gap: 6px;
      padding: 10px 12px 12px 15px;
      box-shadow: inset 3px 0 var(--tone);
    }
    .lamp {
      white-space: normal;
    }
    dl {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
      gap: 6px 16px;
    }
    dt {
      font-size: 0.6875rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OutagesPage {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(OutagesStore);
  protected readonly t = OUTAGES;
  protected readonly icon = tower;
  protected readonly notices = computed(() =>
    this.store.notices
      .items()
      .map((notice) => {
        const phase = phaseOf(notice, Date.now());
        return { notice, phase, tone: TONES[phase] };
      })
      .sort((one, other) => PHASES.indexOf(one.phase) - PHASES.indexOf(other.phase)),
  );
  protected readonly linkable = computed(() =>
    this.notices()
      .filter(({ phase }) => phase !== 'over')
      .map(({ notice }) => ({
        value: notice.id,
        label: `${this.textOf(notice.title)} · ${notice.areas[0] ?? OUTAGES.everywhere}`,
      })),
  );

  protected textOf(text: Notice['body']): string {
    return noticeText(text, language());
  }

  protected servicesOf({ services }: Pick<Notice, 'services'>): string {
    return services.map((service) => LINE_KINDS[service]).join(', ');
  }

  protected async publish(bunch?: ReportBunch): Promise<void> {
    const suggestion = bunch && { services: bunch.services, areas: bunch.postcodes.join(', ') || bunch.area };
    const published = await this.dialogs.open<NoticeDialog, PublishedNotice>(
      NoticeDialog,
      { store: this.store, suggestion },
      { label: OUTAGES.newNotice, size: 'wide' },
    );
    if (!published) return;
    void this.dialogs.toast(OUTAGES.published(published.reach.customers));
    if (bunch) await this.dialogs.attempt(this.store.link(published.id, bunch.reportIds));
  }

  protected async update({ id }: Notice): Promise<void> {
    const notice = await this.dialogs.attempt(this.store.read(id));
    const options = { label: OUTAGES.updateHeading, size: 'wide' } as const;
    if (notice) await this.dialogs.open(NoticeDialog, { store: this.store, notice }, options);
  }

  protected async resolve({ id }: Notice): Promise<void> {
    const notice = (await this.dialogs.attempt(this.store.read(id)))?.value;
    if (!notice) return;
    const heading = OUTAGES.resolveHeading(this.textOf(notice.title));
    await this.dialogs.open(ResolveDialog, { store: this.store, notice, heading }, { label: heading });
  }

  protected async withdraw({ id }: Notice): Promise<void> {
    const notice = await this.dialogs.attempt(this.store.read(id));
    if (!notice) return;
    await this.dialogs.confirm({
      heading: OUTAGES.withdrawHeading(this.textOf(notice.value.title)),
      effects: [OUTAGES.withdrawEffect],
      confirmLabel: OUTAGES.withdraw,
      danger: true,
      needsReason: true,
      run: (reason) => this.store.withdraw(notice, reason),
    });
  }

  protected async link(bunch: ReportBunch): Promise<void> {
    const inputs = { store: this.store, bunch, notices: this.linkable() };
    await this.dialogs.open(LinkDialog, inputs, { label: OUTAGES.link });
  }
}
