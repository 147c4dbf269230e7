import type { Network } from '../../network';
import type { Bridge } from '../bridge';

export type ConnectionType = 'wifi' | 'cellular';

export class NetworkPlugin {
  readonly name = 'Network';
  type: ConnectionType = 'wifi';

  constructor(
    private readonly bridge: Bridge,
    private readonly network: Network,
  ) {}

  readonly methods = { getStatus: () => this.status() };

  announce() {
    return this.bridge.emit('Network', 'networkStatusChange', this.status());
  }

  private status() {
    const { mode } = this.network;
    if (mode === 'offline') return { connected: false, connectionType: 'none' };
    // Android validates a network before it calls it connected. iOS only checks for a route.
    if (mode === 'captive') return { connected: this.bridge.platform === 'ios', connectionType: 'wifi' };
    return { connected: true, connectionType: this.type };
  }
}
