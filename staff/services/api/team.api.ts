import { inject, Injectable } from '@angular/core';
import type {
  AdminToken,
  AuditEntry,
  AuditQuery,
  IssuedAdminToken,
  NewAdminToken,
} from '../../../src/shared/contract/admin';
import type { List } from '../../../src/shared/contract/common';
import type {
  NewStaffMember,
  StaffInvitation,
  StaffMember,
  StaffRole,
} from '../../../src/shared/contract/staff';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

@Injectable({ providedIn: 'root' })
export class TeamApi {
  private readonly api = inject(AdminApi);

  members = (): Promise<List<StaffMember>> => this.api.get('/staff');
  member = (id: string): Promise<Versioned<StaffMember>> => this.api.read(`/staff/${id}`);
  invite = (body: NewStaffMember): Promise<StaffInvitation> => this.api.send('POST', '/staff', { body });
  remove = (id: string, reason: string): Promise<void> => this.api.send('DELETE', `/staff/${id}`, { reason });

  inviteAgain = (id: string, reason: string): Promise<StaffInvitation> =>
    this.api.send('POST', `/staff/${id}/invitation`, { reason });

  changeRole = ({ value, version }: Versioned<StaffMember>, role: StaffRole): Promise<StaffMember> =>
    this.api.send('PATCH', `/staff/${value.id}`, { body: { role }, version });

  tokens = (): Promise<List<AdminToken>> => this.api.get('/tokens');
  makeToken = (body: NewAdminToken): Promise<IssuedAdminToken> => this.api.send('POST', '/tokens', { body });
  revokeToken = (name: string): Promise<void> => this.api.send('DELETE', `/tokens/${name}`);

  auditLog = (query: Partial<AuditQuery>): Promise<List<AuditEntry>> => this.api.get('/audit-log', query);
}
