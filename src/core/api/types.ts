import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export interface ItemList<Item> {
  items: Item[];
}
