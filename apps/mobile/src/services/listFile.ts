export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ListFileServices {
  /** Resolves to null when the user cancels. Absent on the phone, where lists are pasted. */
  pickListFile?: () => Promise<PickedFile | null>;
  /** Opens the share sheet on the phone, and starts a download in a browser. */
  exportCsvFile: (fileName: string, csvText: string) => Promise<void>;
}
