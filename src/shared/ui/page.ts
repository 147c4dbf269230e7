import {
  afterEveryRender,
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  EnvironmentInjector,
  inject,
  input,
  signal,
  untracked,
  viewChild,
  ViewContainerRef,
  type OnInit,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import arrowLeft from 'lucide-static/icons/arrow-left.svg';
import rotateCw from 'lucide-static/icons/rotate-cw.svg';
import { APP_PAINTED, APP_SETTLED } from '../app-start';
import { BRAND } from '../brand';
import type { Source } from '../source';
import { afterPaint } from './after-paint';
import { BackHandlers } from './back-handlers';
import { Icon } from './icon';
import { TextPipe } from './pipes';
import { Toasts } from './toasts';
import { WatchedSources } from '../watched-sources';

/** Nobody pulls a screen while it slides in, and the refresher costs as much to draw as a short screen. */
const OPENING_MS = 300;

/**
 * The frame of every screen, and the root element of its template. Slots: `pageActions` in the header,
 * `pageToolbar` under it, `pageFooter` at the bottom.
 */
@Component({
  selector: 'app-page',
  imports: [IonContent, Icon, TextPipe],
  templateUrl: './page.html',
  styleUrl: './page.css',
  host: { class: 'ion-page', role: 'main' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Page implements OnInit {
  readonly heading = input.required<string>();
  /** Shows a back button. It leads here when no earlier screen is on the stack. */
  readonly back = input<string>();
  /** Loaded and kept fresh while the screen shows, and refreshed by pulling down. */
  readonly sources = input<readonly Source[]>([]);
  /** The content fills the frame and does not scroll, as a map does. */
  readonly fill = input(false);

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly outlet = inject(IonRouterOutlet, { optional: true });
  private readonly nav = inject(NavController);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly appPainted = inject(APP_PAINTED);
  private readonly watched = new WatchedSources();
  private readonly hasPainted = signal(false);
  private readonly showing = signal(true);
  private readonly title = viewChild.required<ElementRef<HTMLElement>>('title');
  private readonly refresherSlot = viewChild.required('refresherSlot', { read: ViewContainerRef });
  private readonly canPull = computed(
    () => navigator.maxTouchPoints > 0 && this.sources().length > 0 && !this.fill(),
  );
  private lastFocused: HTMLElement | undefined;

  readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');
  /** False while the screen waits in the back stack or in another tab. */
  readonly active = this.showing.asReadonly();
  /** True after the screen's first frame. What stands below the fold can wait for it. */
  readonly painted = this.hasPainted.asReadonly();

  protected readonly icons = { arrowLeft, rotateCw };
  protected readonly refreshing = signal(false);

  constructor() {
    const { name } = inject(BRAND);
    const backHandlers = inject(BackHandlers);
    const settled = inject(APP_SETTLED);

    // Ionic detaches a hidden screen's view, which would halt a view's effects before their clean-up.
    const ofTheApp = { injector: inject(EnvironmentInjector) };
    const effects = [
      effect(() => this.watchSources(), ofTheApp),
      effect((onCleanup) => {
        if (this.showing() && this.back()) onCleanup(backHandlers.add(() => void this.goBack()));
      }, ofTheApp),
    ];
    inject(DestroyRef).onDestroy(() => {
      for (const each of effects) each.destroy();
      this.watched.set([]);
    });
    afterPaint(() => this.hasPainted.set(true));
    effect(() => {
      if (this.showing()) document.title = `${this.heading()} · ${name}`;
    });
    effect((onCleanup) => {
      if (settled() && this.canPull()) onCleanup(this.addRefresher());
    });
    afterEveryRender(() => {
      // A screen of text alone needs a tab stop to be scrolled by keyboard. Any other would gain a useless one.
      const scroller = this.scroller().nativeElement;
      const tabIndex = scroller.querySelector('a[href], button:enabled, input, textarea, summary')
        ? '-1'
        : '0';
      if (scroller.getAttribute('tabindex') !== tabIndex) scroller.setAttribute('tabindex', tabIndex);
    });
    afterNextRender(() => {
      // In Ionic's outlet the focus moves once the screen has entered.
      if (!this.outlet && !this.host.contains(document.activeElement)) this.takeFocus();
    });
  }

  ngOnInit(): void {
    // The effect would start a frame later.
    this.watchSources();
    // Ionic tells the routed component's element, which is this one's parent.
    const screen = this.host.parentElement;
    screen?.addEventListener('ionViewWillEnter', () => this.showing.set(true));
    screen?.addEventListener('ionViewDidEnter', () => {
      if (!this.host.contains(document.activeElement)) this.takeFocus();
    });
    screen?.addEventListener('ionViewWillLeave', () => this.showing.set(false));
    this.host.addEventListener('focusin', (event) => {
      // Going back to a field would raise the keyboard.
      const target = event.target as HTMLElement;
      this.lastFocused = target.matches('a, button') ? target : undefined;
    });
  }

  async goBack(): Promise<void> {
    const fallback = this.back() ?? '/';
    if (!this.outlet) await this.router.navigateByUrl(fallback, { replaceUrl: true });
    else if (!(await this.outlet.pop())) await this.nav.navigateBack(fallback);
  }

  scrollToTop(): void {
    this.scroller().nativeElement.scrollTop = 0;
  }

  /** For when the control that has the focus is about to go. */
  focusTitle(): void {
    this.title().nativeElement.focus({ preventScroll: true });
  }

  protected async refresh(): Promise<void> {
    this.refreshing.set(true);
    await Promise.all(this.sources().map((source) => source.refresh()));
    this.refreshing.set(false);
    if (this.sources().every((source) => !source.state().failure)) this.toasts.announce('shell.refreshed');
  }

  private watchSources(): void {
    const sources = this.showing() && this.appPainted() ? this.sources() : [];
    untracked(() => this.watched.set(sources));
  }

  private takeFocus(): void {
    if (this.lastFocused?.isConnected) this.lastFocused.focus({ preventScroll: true });
    else this.focusTitle();
  }

  private addRefresher(): () => void {
    const slot = this.refresherSlot();
    let wanted = true;
    const opened = new Promise((resolve) => setTimeout(resolve, OPENING_MS));
    opened
      .then(() => import('./pull-to-refresh'))
      .then(
        ({ PullToRefresh }) => {
          if (wanted) slot.createComponent(PullToRefresh).setInput('refresh', () => this.refresh());
        },
        // The header's button still refreshes.
        () => undefined,
      );
    return () => {
      wanted = false;
      slot.clear();
    };
  }
}
