import { BehaviorSubject } from 'rxjs';

/** The stored rows that could not be read so far. A row is identified by its text, since its id may be unreadable. */
export class DamagedRows {
  readonly count = new BehaviorSubject(0);
  private readonly collectionNameByJson = new Map<string, string>();

  addRow(collectionName: string, json: string): void {
    if (!this.collectionNameByJson.has(json))
      this.count.next(this.collectionNameByJson.set(json, collectionName).size);
  }

  removeRow(json: string): void {
    if (this.collectionNameByJson.delete(json)) this.count.next(this.collectionNameByJson.size);
  }

  countInCollection(collectionName: string): number {
    return [...this.collectionNameByJson.values()].filter((name) => name === collectionName).length;
  }
}
