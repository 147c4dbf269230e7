import { inject, Injectable } from '@angular/core';
import { ConnectionsApi } from '../../services/api/connections.api';
import { ReceivedFiles } from '../../services/device/received-files';
import type { ContractRequest, NewContractRequest } from '../../shared/contract/contract-requests';
import { CONTRACT_REQUESTS } from '../../storage/keys/connections.keys';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { Poller } from '../cache/poller';

/** Requests to move or cancel, with their confirmations. */
@Injectable({ providedIn: 'root' })
export class ContractStore {
  private readonly api = inject(ConnectionsApi);
  private readonly poller = inject(Poller);
  private readonly files = inject(ReceivedFiles);

  readonly requests = new PagedList<ContractRequest>(inject(Cache), CONTRACT_REQUESTS, (cursor) =>
    this.api.contractRequests(cursor),
  );

  async request(connectionId: string, request: NewContractRequest): Promise<void> {
    try {
      await this.api.requestContractChange(connectionId, request);
    } finally {
      // After a failure too, since only the reply may have been lost.
      await this.requests.reload();
    }
    void this.poller.run('contract requests', async () => {
      await this.requests.reload();
      return this.requests.items().every(({ state }) => state !== 'pending');
    });
  }

  saveCopy(name: string, text: string): Promise<void> {
    return this.files.open(`${name}.txt`, new Blob([text], { type: 'text/plain;charset=utf-8' }));
  }
}
