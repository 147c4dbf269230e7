import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';

/** A logo or poster in reserved space, `--width` wide. Until it has loaded, and if it cannot, initials stand in. */
@Component({
  selector: 'app-picture',
  template: `
    @if (state() !== 'loaded') {
      <span class="figure" [attr.data-initials]="initials()"></span>
    }
    @if (url() && state() !== 'failed') {
      <img
        alt=""
        loading="lazy"
        decoding="async"
        referrerpolicy="no-referrer"
        [class.loaded]="state() === 'loaded'"
        [src]="url()"
        (load)="state.set('loaded')"
        (error)="state.set('failed')"
      />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: grid;
      flex: none;
      place-items: center;
      width: var(--width, 48px);
      aspect-ratio: 1;
      overflow: hidden;
      border-radius: 8px;
      background: var(--raised);
      color: var(--quiet);
      pointer-events: none;
    }
    :host(.poster) {
      aspect-ratio: 2 / 3;
      border-radius: 6px;
    }
    span::before {
      content: attr(data-initials);
      font-size: calc(var(--width, 48px) / 3);
    }
    img {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      object-fit: contain;
      opacity: 0;
      transition: opacity var(--fade);
    }
    :host(.poster) img {
      object-fit: cover;
    }
    /* Logos are often transparent, and drawn in black or in white. Both show on a middle grey. */
    .loaded {
      background: #8f99a5;
      opacity: 1;
    }
  `,
  host: { 'aria-hidden': 'true' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Picture {
  readonly src = input<string>();
  readonly name = input.required<string>();

  /** A phone's web view refuses plain http. */
  protected readonly url = computed(() =>
    /^(https|data):/i.test(this.src() ?? '') ? this.src() : undefined,
  );
  protected readonly state = linkedSignal<string | undefined, 'loading' | 'loaded' | 'failed'>({
    source: this.url,
    computation: () => 'loading',
  });
  protected readonly initials = computed(() =>
    (this.name().match(/(?<![\p{L}\p{N}])[\p{L}\p{N}]/gu) ?? []).slice(0, 2).join('').toUpperCase(),
  );
}
