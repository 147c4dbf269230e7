import { effect, inject, untracked } from '@angular/core';
import { Router } from '@angular/router';
import { startWith } from 'rxjs';
import { Translator } from '../../shared/i18n/translator';
import { Clock } from '../../shared/clock';
import { Toasts } from '../../shared/ui/toasts';
import { OfflineGuide } from '../../store/tv/offline-guide';
import { RemindersStore } from '../../store/tv/reminders.store';
import { WAKE_UPS } from '../../store/cache/wake-ups';
import { formatInstant } from '../../utils/dates';
import { programmeLink } from '../tv/tv-links';

/** A browser may not be allowed to notify, so there the page says it too. */
function ringInPage(): void {
  const [reminders, clock, toasts, router] = [
    inject(RemindersStore),
    inject(Clock),
    inject(Toasts),
    inject(Router),
  ];
  const { locale } = inject(Translator);
  // From when the page was opened, which is a little before this runs.
  let checkedUntil = Date.now() - performance.now();
  effect(() => {
    const [from, now] = [checkedUntil, clock.now()];
    checkedUntil = now;
    const due = untracked(reminders.all).filter(
      ({ fireAt, dropped }) => !dropped && from < fireAt && fireAt <= now,
    );
    const programme = due[0]?.programme;
    if (!programme) return;
    const title = due.map((reminder) => reminder.programme.title).join(', ');
    const time = formatInstant(programme.start, untracked(locale), 'time');
    const run = (): void => void router.navigate(programmeLink(programme.channelId, programme.id));
    toasts.show('tv.reminders.due', { title, time }, { label: 'tv.open', run });
  });
}

/** Keeps reminders in step with the schedule, and opens the programme of a tapped one. */
export function startReminders(): void {
  const [reminders, offline, toasts, router] = [
    inject(RemindersStore),
    inject(OfflineGuide),
    inject(Toasts),
    inject(Router),
  ];

  void reminders.onTap(
    ({ channelId, programmeId }) => void router.navigate(programmeLink(channelId, programmeId)),
  );
  reminders.changed.subscribe(({ length: count }) => {
    // The TV screens show the change themselves.
    if (router.url.startsWith('/tv')) return;
    const run = (): void => void router.navigate(['/tv/reminders']);
    toasts.show('tv.reminders.changed', { count }, { label: 'tv.open', run });
  });
  inject(WAKE_UPS)
    .pipe(startWith(undefined))
    .subscribe(() => void reminders.catchUp().then(() => offline.refillIfUsed()));
  if (reminders.ringing() === 'while-open') ringInPage();
}
