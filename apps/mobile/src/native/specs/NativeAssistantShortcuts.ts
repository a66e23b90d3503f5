import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface Contact {
  accountId: string;
  displayName: string;
}

export interface Spec extends TurboModule {
  /** Replaces the contacts that the assistant and the launcher know. */
  setContacts(contacts: readonly Contact[]): Promise<void>;
  hasContacts(): Promise<boolean>;
  /** Returns the latest link that opened the app, once. */
  consumeLink(): Promise<string | null>;
  /** Emitted only after the first call of `consumeLink`. */
  readonly onLinkAvailable: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AssistantShortcuts');
