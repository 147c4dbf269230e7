import { ChangeDetectionStrategy, Component, effect, ElementRef, inject, input } from '@angular/core';

const parsed = new Map<string, DocumentFragment>();

/** Without the comment and the line breaks, each of which would be a node in every row. */
function parse(svg: string): DocumentFragment {
  return document.createRange().createContextualFragment(svg.replace(/<!--.*?-->\s*|(?<=>)\s+/g, ''));
}

/** Decoration only: the control around it carries the name. */
@Component({
  selector: 'app-icon',
  template: '',
  host: { 'aria-hidden': 'true' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Icon {
  /** An import from `lucide-static/icons`. It is not sanitised, so never pass anything else. */
  readonly svg = input.required<string>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    effect(() => {
      const drawing = parsed.get(this.svg()) ?? parse(this.svg());
      parsed.set(this.svg(), drawing);
      host.replaceChildren(drawing.cloneNode(true));
    });
  }
}
