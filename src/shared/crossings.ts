import { inject, Injectable } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { tabOf } from '../utils/app-path';

/** A link from one tab to a screen inside another. */
export interface Crossing {
  from: string;
  to: string;
}

/** Ionic keeps a back stack for each tab. This remembers the links between them, so Back can retrace one. */
@Injectable({ providedIn: 'root' })
export class Crossings {
  private readonly router = inject(Router);
  private readonly byTab = new Map<string, Crossing>();
  private previous = '';
  private isLink = false;

  constructor() {
    // Neither a tap on the tab bar nor the notification that starts the app is a step to retrace.
    const noteTap = ({ target }: Event): void => {
      this.isLink = target instanceof Element && !target.closest('ion-tab-bar');
    };
    document.addEventListener('click', noteTap, { capture: true });
    this.router.events.subscribe((event) => {
      if (event instanceof NavigationEnd) this.arrive(event.urlAfterRedirects);
    });
  }

  /** The link that led to the screen which shows now, if it came from another tab. */
  current(): Crossing | undefined {
    const crossing = this.byTab.get(tabOf(this.router.url) ?? '');
    return crossing?.to === this.router.url ? crossing : undefined;
  }

  forget(): void {
    this.byTab.delete(tabOf(this.router.url) ?? '');
  }

  private arrive(to: string): void {
    const [from, isLink] = [this.previous, this.isLink];
    [this.previous, this.isLink] = [to, false];
    const [fromTab, toTab] = [tabOf(from), tabOf(to)];
    const { trigger, extras } = this.router.currentNavigation() ?? {};
    const crossing = this.byTab.get(toTab ?? '');
    if (!toTab) this.byTab.clear();
    else if (to === `/${toTab}`) this.byTab.delete(toTab);
    else if (fromTab === toTab) {
      // A screen that takes another's place, as a sent form's result does, takes its way back too.
      if (extras?.replaceUrl && crossing?.to === from) crossing.to = to;
    } else if (fromTab && isLink && trigger === 'imperative') this.byTab.set(toTab, { from, to });
  }
}
