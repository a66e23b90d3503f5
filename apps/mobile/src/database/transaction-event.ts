import type { Transaction } from './transaction';

export type TransactionListener<T> = (transaction: Transaction, event: T) => Promise<void> | void;

/** Lets a higher layer add its own writes to a lower layer's transaction. */
export interface TransactionEvent<T> {
  addListener: (listener: TransactionListener<T>) => void;
  emitEvent: (transaction: Transaction, event: T) => Promise<void>;
}

export function createTransactionEvent<T>(): TransactionEvent<T> {
  const listeners: TransactionListener<T>[] = [];
  return {
    addListener(listener) {
      listeners.push(listener);
    },
    async emitEvent(transaction, event) {
      for (const listener of listeners) await listener(transaction, event);
    },
  };
}
