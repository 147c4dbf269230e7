import { inject, Injectable } from '@angular/core';
import type {
  Inbox,
  InboxItem,
  NotificationChoice,
  NotificationChoices,
  NotificationSubject,
  ReadMarks,
} from '../../shared/contract/notifications';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class NotificationsApi {
  private readonly api = inject(ApiClient);

  inbox(cursor?: string): Promise<Inbox> {
    return this.api.get('/notifications', { query: { cursor } });
  }

  item(id: string): Promise<InboxItem> {
    return this.api.get(`/notifications/${encodeURIComponent(id)}`);
  }

  markRead(marks: ReadMarks): Promise<void> {
    return this.api.post('/notifications/read', marks);
  }

  choices(): Promise<NotificationChoices> {
    return this.api.get('/notification-choices');
  }

  choose(subject: NotificationSubject, choice: NotificationChoice): Promise<NotificationChoices> {
    return this.api.patch(`/notification-choices/${subject}`, choice);
  }
}
