import { inject, Injectable } from '@angular/core';
import type { NewSavedReply, Presence, SavedReply } from '../../../src/shared/contract/answering';
import type { List } from '../../../src/shared/contract/common';
import type {
  ReportQuery,
  ReportUpdate,
  StaffConversation,
  StaffReport,
} from '../../../src/shared/contract/reports';
import type { Colleague } from '../../../src/shared/contract/staff';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

export type ConversationUpdate = Omit<ReportUpdate, 'lastSeen'> & { lastSeen?: string | undefined };

@Injectable({ providedIn: 'root' })
export class ConversationsApi {
  private readonly api = inject(AdminApi);

  list = (query: Partial<ReportQuery>): Promise<List<StaffReport>> => this.api.get('/reports', query);
  read = (id: string): Promise<StaffConversation> => this.api.get(`/reports/${encodeURIComponent(id)}`);
  colleagues = (): Promise<List<Colleague>> => this.api.get('/colleagues');
  markRead = (id: string, upTo: string): Promise<void> =>
    this.api.send('POST', `/reports/${id}/read`, { body: { upTo } });
  addNote = (id: string, body: string): Promise<StaffConversation> =>
    this.api.send('POST', `/reports/${id}/notes`, { body: { body } });
  update = (id: string, body: ConversationUpdate): Promise<StaffConversation> =>
    this.api.send('POST', `/reports/${id}/updates`, { body });

  sharePresence = (id: string, isAnswering: boolean): Promise<List<Presence>> =>
    this.api.send('POST', `/reports/${encodeURIComponent(id)}/presence`, { body: { isAnswering } });

  attachment = async (id: string, attachmentId: string): Promise<Blob> =>
    (await this.api.fetch(`/reports/${id}/attachments/${attachmentId}`)).blob();

  savedReplies = (): Promise<List<SavedReply>> => this.api.get('/saved-replies');
  savedReply = (id: string): Promise<Versioned<SavedReply>> => this.api.read(`/saved-replies/${id}`);
  removeReply = (id: string): Promise<void> => this.api.send('DELETE', `/saved-replies/${id}`);

  saveReply = (body: NewSavedReply, earlier?: Versioned<SavedReply>): Promise<SavedReply> =>
    earlier
      ? this.api.send('PUT', `/saved-replies/${earlier.value.id}`, { body, version: earlier.version })
      : this.api.send('POST', '/saved-replies', { body });
}
