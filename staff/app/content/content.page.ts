import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { BRAND } from '../../shared/brand';
import { CONTENT } from '../../shared/texts/content.texts';
import { Screen } from '../../shared/ui/screen';
import { Tabs } from '../../shared/ui/tabs';
import { Catalogue } from './catalogue';
import { Contests } from './contests';
import { Faqs } from './faqs';
import { Films } from './films';
import { News } from './news';
import { Places } from './places';

const { news, shops, hotspots, tv, contests } = BRAND.features;
const IS_OFFERED = { news, faqs: true, shops, hotspots, services: true, movies: tv, contests };
const TABS = (Object.keys(IS_OFFERED) as (keyof typeof IS_OFFERED)[]).filter((tab) => IS_OFFERED[tab]);

@Component({
  selector: 'staff-content',
  imports: [Catalogue, Contests, Faqs, Films, News, Places, Screen, Tabs],
  template: `
    <staff-screen [heading]="t.content">
      <staff-tabs
        [label]="t.content"
        [choices]="choices()"
        [value]="shown()"
        (valueChange)="router.navigate([], { queryParams: { tab: $event } })"
      />
      @switch (shown()) {
        @case ('news') {
          <staff-news />
        }
        @case ('faqs') {
          <staff-faqs />
        }
        @case ('shops') {
          <staff-places kind="shops" />
        }
        @case ('hotspots') {
          <staff-places kind="hotspots" />
        }
        @case ('services') {
          <staff-catalogue />
        }
        @case ('movies') {
          <staff-films />
        }
        @case ('contests') {
          <staff-contests />
        }
      }
    </staff-screen>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContentPage {
  readonly tab = input<string>();

  protected readonly router = inject(Router);
  protected readonly t = CONTENT;
  protected readonly shown = computed(() => TABS.find((tab) => tab === this.tab()) ?? TABS[0] ?? 'faqs');
  protected readonly choices = computed(() => TABS.map((value) => ({ value, label: CONTENT[value] })));
}
