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
  type OnInit,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonBackButton } from '@ionic/angular/ion-back-button';
import { IonButton } from '@ionic/angular/ion-button';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { IonContent } from '@ionic/angular/ion-content';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import rotateCw from 'lucide-static/icons/rotate-cw.svg';
import { tabOf } from '../../utils/app-path';
import { BACK_PRIORITY } from '../back-priority';
import { BRAND } from '../brand';
import { Crossings } from '../crossings';
import type { Source } from '../source';
import { Icon } from './icon';
import { TextPipe } from './pipes';
import { PullToRefresh } from './pull-to-refresh';
import { Toasts } from './toasts';
import { WatchedSources } from '../watched-sources';

/**
 * The frame of every screen, and the root element of its template. Slots: `pageActions` in the header,
 * `pageToolbar` under it, `pageFooter` at the bottom.
 */
@Component({
  selector: 'app-page',
  imports: [Icon, IonBackButton, IonButton, IonContent, IonHeader, IonToolbar, PullToRefresh, TextPipe],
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
  private readonly platform = inject(Platform);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly crossings = inject(Crossings);
  private readonly watched = new WatchedSources();
  private readonly ofParts = signal<Source[]>([]);
  private readonly allSources = computed(() => [...this.sources(), ...this.ofParts()]);
  private readonly showing = signal(true);
  private readonly title = viewChild.required<ElementRef<HTMLElement>>('title');
  private readonly backButton = viewChild<unknown, ElementRef<HTMLElement>>('backButton', {
    read: ElementRef,
  });
  protected readonly canPull = computed(
    () => navigator.maxTouchPoints > 0 && this.sources().length > 0 && !this.fill(),
  );
  private lastFocused: HTMLElement | undefined;

  readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');
  /** False while the screen waits in the back stack or in another tab. */
  readonly active = this.showing.asReadonly();

  protected readonly icons = { rotateCw };
  protected readonly refreshing = signal(false);

  constructor() {
    const { name } = inject(BRAND);

    // Ionic detaches a hidden screen's view, which would halt a view's effects before their clean-up.
    const ofTheApp = { injector: inject(EnvironmentInjector) };
    const effects = [
      effect(() => this.watchSources(), ofTheApp),
      effect((onCleanup) => {
        if (!this.showing() || !this.back()) return;
        const pressed = this.platform.backButton.subscribeWithPriority(BACK_PRIORITY.screen, () =>
          this.goBack(),
        );
        onCleanup(() => pressed.unsubscribe());
      }, ofTheApp),
    ];
    inject(DestroyRef).onDestroy(() => {
      for (const each of effects) each.destroy();
      this.watched.set([]);
    });
    effect(() => {
      if (this.showing()) document.title = `${this.heading()} · ${name}`;
    });
    effect(() => {
      // Ionic's button knows only the stack of its own tab.
      const takeOver = (click: Event): void => {
        if (this.outlet && !this.crossings.current()) return;
        click.stopPropagation();
        void this.goBack();
      };
      this.backButton()?.nativeElement.addEventListener('click', takeOver, { capture: true });
    });
    afterEveryRender(() => {
      // A screen of text alone needs a tab stop to be scrolled by keyboard. Any other would gain a useless one.
      const scroller = this.scroller().nativeElement;
      const tabIndex = scroller.querySelector(
        'a[href], button:enabled, ion-button, ion-input, ion-textarea, summary',
      )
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
      const target = event.composedPath()[0] as HTMLElement;
      this.lastFocused = target.matches('a, button') ? target : undefined;
    });
  }

  async goBack(): Promise<void> {
    const fallback = this.back() ?? '/';
    const crossing = this.crossings.current();
    if (!this.outlet) await this.router.navigateByUrl(fallback, { replaceUrl: true });
    else if (crossing) {
      // This screen leaves its own tab first, which would otherwise open on it the next time.
      this.crossings.forget();
      await this.nav.navigateBack(`/${tabOf(crossing.to) ?? ''}`, { animated: false });
      await this.nav.navigateBack(crossing.from, { animated: false });
    } else if (!(await this.outlet.pop())) await this.nav.navigateBack(fallback);
  }

  /** For a part of the screen that has data of its own. Call it once, in that part's constructor. */
  alsoLoad(source: Source): void {
    // A part is made while the screen is being drawn, when no signal may change.
    queueMicrotask(() => this.ofParts.update((sources) => [...new Set([...sources, source])]));
  }

  scrollToTop(): void {
    this.scroller().nativeElement.scrollTop = 0;
  }

  /** For when the control that has the focus is about to go. */
  focusTitle(): void {
    this.title().nativeElement.focus({ preventScroll: true });
  }

  protected readonly refresh = async (): Promise<void> => {
    this.refreshing.set(true);
    await Promise.all(this.allSources().map((source) => source.refresh()));
    this.refreshing.set(false);
    if (this.sources().every((source) => !source.state().failure)) this.toasts.announce('shell.refreshed');
  };

  private watchSources(): void {
    const sources = this.showing() ? this.allSources() : [];
    untracked(() => this.watched.set(sources));
  }

  private takeFocus(): void {
    if (this.lastFocused?.isConnected) this.lastFocused.focus({ preventScroll: true });
    else this.focusTitle();
  }
}
