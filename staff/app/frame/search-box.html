<div class="box">
  <staff-icon [svg]="icon" />
  <input
    #box
    role="combobox"
    autocomplete="off"
    spellcheck="false"
    aria-autocomplete="list"
    aria-controls="hits"
    aria-keyshortcuts="Control+K"
    [attr.aria-label]="t.label"
    [attr.aria-expanded]="isOpen() && hits().length > 0"
    [attr.aria-activedescendant]="isOpen() && hits().length > 0 ? 'hit-' + active() : null"
    [maxLength]="maxLength"
    [placeholder]="t.placeholder"
    [value]="store.typed()"
    (input)="type(box.value)"
    (focus)="hasFocus.set(true)"
    (blur)="hasFocus.set(false)"
    (keydown.arrowdown)="move($event, 1)"
    (keydown.arrowup)="move($event, -1)"
    (keydown.enter)="enter()"
    (keydown.escape)="type('')"
  />
  <kbd aria-hidden="true">{{ t.shortcut }}</kbd>
  <!-- A press in the list must not take the focus, whose loss closes it. -->
  <div class="results" [hidden]="!isOpen()" (mousedown)="$event.preventDefault()">
    <ul id="hits" class="rows" role="listbox" [attr.aria-label]="t.customers" [hidden]="hits().length === 0">
      @for (hit of hits(); track hit.username) {
      <!-- eslint-disable-next-line @angular-eslint/template/click-events-have-key-events, @angular-eslint/template/interactive-supports-focus -- the box has the focus and the keys -->
      <li role="option" [id]="'hit-' + $index" [attr.aria-selected]="$index === active()" (click)="open(hit)">
        <span class="cluster">
          <strong>{{ hit.name }}</strong>
          @if (hit.state !== 'active') {
          <span class="lamp" data-tone="bad">{{ states[hit.state] }}</span>
          }
          <span class="end quiet small">
            @if (hit.foundBy === 'similar-name' || hit.match !== hit.name) { {{ foundBy[hit.foundBy] }} } @if
            (hit.match !== hit.name) {
            <span class="figure">{{ hit.match }}</span>
            }
          </span>
        </span>
        <span class="cluster quiet small">
          <span class="figure">{{ hit.username }}</span>
          <span>{{ hit.email }}</span>
          <span>{{ hit.postcode }} {{ hit.city }}</span>
        </span>
      </li>
      }
    </ul>
    <p class="quiet small" aria-hidden="true">{{ status() }}</p>
  </div>
  <p class="sr-only" role="status">{{ isOpen() ? status() : '' }}</p>
</div>
