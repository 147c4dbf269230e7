import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { DomSanitizer } from '@angular/platform-browser';
import { TextPipe } from '../../../shared/ui/pipes';
import { legibleColour, parseColour, type Rgba } from '../../../utils/legibility';

/** Below this, a message laid out for a desktop scrolls sideways instead of shrinking further. */
const MIN_ZOOM = 0.5;
const REFIT_WHILE_LOADING_MS = 250;

// Senders choose their colours for a white page, so it is white in both themes.
const PAPER = `
  html { overflow-y: hidden; background: #fff; color: #11161c; -webkit-text-size-adjust: 100%; }
  body { display: flow-root; margin: 0; padding: 16px; font-family: system-ui, sans-serif; line-height: 1.5; overflow-wrap: break-word; }
  img { max-width: 100%; object-fit: contain; }
  pre { white-space: pre-wrap; }
  blockquote { margin-inline: 0; padding-inline-start: 12px; border-inline-start: 2px solid #d5dbe2; }`;

function withRemoteImages(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const image of Array.from(body.querySelectorAll('img[data-remote-src]'))) {
    image.setAttribute('src', image.getAttribute('data-remote-src') ?? '');
  }
  return body.innerHTML;
}

function pageOf(html: string, remoteImages: boolean): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src data: ${remoteImages ? 'https:' : ''}; form-action 'none'; base-uri 'none'`;
  return `<!doctype html>
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta name="referrer" content="no-referrer">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <style>${PAPER}</style>
    <body dir="auto">${remoteImages ? withRemoteImages(html) : html}`;
}

const WHITE: Rgba = [255, 255, 255, 1];
const recoloured = new WeakSet<Document>();

/** The server drops style sheets and background pictures, so text may have lost the ground that it was coloured for. */
function keepLegible(page: Document): void {
  if (page.readyState === 'loading' || recoloured.has(page)) return;
  recoloured.add(page);
  const grounds = new Map<Element | null, Rgba>();
  const changes = Array.from(page.querySelectorAll<HTMLElement>('body *'), (element) => {
    const { color, backgroundColor, backgroundImage } = getComputedStyle(element);
    const own = parseColour(backgroundImage) ?? parseColour(backgroundColor);
    const ground = own && own[3] > 0.5 ? own : (grounds.get(element.parentElement) ?? WHITE);
    grounds.set(element, ground);
    const text = parseColour(color);
    return [element, (text && legibleColour(text, ground)) ?? color] as const;
  });
  // Every element is given its colour, so that none inherits one that was chosen for another ground.
  for (const [element, colour] of changes) element.style.setProperty('color', colour, 'important');
}

/** Makes the frame as tall as its content, so that the screen scrolls as one. */
function fit(frame: HTMLIFrameElement): void {
  const body = frame.contentDocument?.querySelector<HTMLElement>('body[dir]');
  const root = body?.parentElement;
  if (!body || !root || frame.clientWidth === 0) return;
  keepLegible(body.ownerDocument);
  root.style.fontSize = getComputedStyle(frame).fontSize;
  body.style.zoom = '';
  body.style.zoom = String(Math.max(MIN_ZOOM, Math.min(1, root.clientWidth / root.scrollWidth)));
  const scrollbar = frame.clientHeight - root.clientHeight;
  frame.style.height = `${Math.ceil(root.getBoundingClientRect().height) + scrollbar}px`;
}

/**
 * A message's HTML. The server has sanitised it; the sandbox and the frame's own policy are a second
 * line. `allow-same-origin` lets this component measure it, and is safe only without `allow-scripts`.
 */
@Component({
  selector: 'app-html-frame',
  imports: [TextPipe],
  template: `
    <!-- A new frame for each page: loading another into the old one would add to the browser's history. -->
    @for (page of [page()]; track page) {
      <iframe
        #frame
        sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        [title]="'mail.message.content' | t"
        [srcdoc]="page"
      ></iframe>
    }
  `,
  styles: `
    iframe {
      display: block;
      width: 100%;
      border: 0;
      background: #fff;
      color-scheme: light;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HtmlFrame {
  readonly html = input.required<string>();
  readonly remoteImages = input(false);

  private readonly sanitizer = inject(DomSanitizer);
  private readonly frame = viewChild<ElementRef<HTMLIFrameElement>>('frame');

  protected readonly page = computed(() =>
    this.sanitizer.bypassSecurityTrustHtml(pageOf(this.html(), this.remoteImages())),
  );

  constructor() {
    effect((onCleanup) => {
      const frame = this.frame()?.nativeElement;
      if (!frame) return;
      const refit = (): void => fit(frame);
      // `load` waits for every image, and a remote one may never come.
      const loading = setInterval(refit, REFIT_WHILE_LOADING_MS);
      frame.addEventListener('load', () => {
        if (frame.contentDocument?.URL === 'about:srcdoc') clearInterval(loading);
        refit();
      });
      // A frame later, since resizing within the observer's own callback is reported as an error.
      const observer = new ResizeObserver(() => requestAnimationFrame(refit));
      observer.observe(frame);
      onCleanup(() => {
        clearInterval(loading);
        observer.disconnect();
      });
    });
  }
}
