import { inject, Injectable } from '@angular/core';
import { TeamApi } from '../services/api/team.api';
import { PagedQuery } from '../shared/query';

@Injectable()
export class TeamStore {
  private readonly api = inject(TeamApi);

  readonly members = new PagedQuery(() => this.api.members());
  readonly readMember = this.api.member;
  readonly invite = this.members.after(this.api.invite);
  readonly inviteAgain = this.members.after(this.api.inviteAgain);
  readonly changeRole = this.members.after(this.api.changeRole);
  readonly remove = this.members.after(this.api.remove);

  readonly tokens = new PagedQuery(() => this.api.tokens());
  readonly makeToken = this.tokens.after(this.api.makeToken);
  readonly revokeToken = this.tokens.after(this.api.revokeToken);

  readonly readAuditLog = this.api.auditLog;
}
