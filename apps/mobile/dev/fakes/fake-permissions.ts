import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';

/** Every permission starts as `denied`, as on a new installation, and its prompt grants it. */
export class FakePermissions implements Permissions {
  readonly promptedPermissions: PermissionName[] = [];
  openSettingsCount = 0;
  private readonly statuses = new Map<PermissionName, PermissionStatus>();
  private readonly promptResults = new Map<PermissionName, PermissionStatus>();

  /** Changes a status, as the user does in the system settings. */
  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
  }

  setPromptResult(name: PermissionName, status: PermissionStatus): void {
    this.promptResults.set(name, status);
  }

  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses.get(name) ?? 'denied';
  }

  checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.getStatus(name));
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.getStatus(name) === 'denied') {
      this.promptedPermissions.push(name);
      this.setStatus(name, this.promptResults.get(name) ?? 'granted');
    }
    return this.checkPermission(name);
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }
}
