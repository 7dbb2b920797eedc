import { ObservableValue } from '../src/domain/ObservableValue';
import type {
  IncomingFile,
  IncomingFiles,
} from '../src/services/IncomingFiles';

export class FakeIncomingFiles implements IncomingFiles {
  private readonly lastFile = new ObservableValue<IncomingFile | null>(null);
  private readonly queue: IncomingFile[] = [];

  onFilesReceived = this.lastFile.subscribe;

  async consumeFiles(): Promise<IncomingFile[]> {
    return this.queue.splice(0);
  }

  /** Acts as another app that opens file in Kithmap. */
  receiveFile(file: IncomingFile): void {
    this.queue.push(file);
    this.lastFile.setValue(file);
  }
}
