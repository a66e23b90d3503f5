import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';
import type { BackingStorage } from '../fakes/backing-storage';
import { FakePermissions } from '../fakes/fake-permissions';

/** Keeps the fake's statuses across a reload. */
export class BrowserPermissions extends FakePermissions {
  constructor(private readonly storage: BackingStorage) {
    super();
  }

  override getStatus(name: PermissionName): PermissionStatus {
    return (this.storage.get(name) as PermissionStatus | undefined) ?? super.getStatus(name);
  }

  override setStatus(name: PermissionName, status: PermissionStatus): void {
    this.storage.set(name, status);
  }
}
