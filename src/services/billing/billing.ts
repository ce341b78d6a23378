import type { ProductId } from '@/lib/plans/catalog';
import type { Receipt } from '@/lib/plans/entitlement';

export interface Product {
  id: ProductId;
  /** As the store writes it for this user, currency included. */
  price: string;
}

/** A `refused` error's message is shown to the user. */
export class BillingError extends Error {
  constructor(
    readonly kind: 'offline' | 'refused' | 'cancelled',
    message: string = kind,
  ) {
    super(message);
  }
}

/** An app store. Its calls reject with a `BillingError`. */
export interface Billing {
  /** The five plans and the extra vehicle. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Receipt>;
  /** Everything owned, with one receipt for each extra vehicle. */
  restore(): Promise<Receipt[]>;
}
